import { defineRefusals } from './refusal.js';

export const generalRefusals = defineRefusals({
  invalid_input: {
    status: 400,
    en: 'Some details are missing or not valid.',
    ar: 'بعض البيانات ناقصة أو غير صحيحة.',
  },
  malformed_request: {
    status: 400,
    en: 'The request could not be read. Send well-formed data of the type that this route takes.',
    ar: 'تعذّرت قراءة الطلب. أرسل بيانات سليمة من النوع الذي يقبله هذا المسار.',
  },
  too_deeply_nested: {
    status: 400,
    en: ({ max }) => `The data is nested more than ${max} levels deep.`,
    ar: ({ max }) => `تداخل البيانات أعمق من الحد المسموح (${max}).`,
  },
  invalid_cursor: {
    status: 400,
    en: 'This cursor does not belong to this list.',
    ar: 'مؤشر الصفحة لا يخص هذه القائمة.',
  },
  not_signed_in: { status: 401, en: 'Sign in to continue.', ar: 'سجّل الدخول للمتابعة.' },
  not_allowed: {
    status: 403,
    en: 'Your account is not allowed to do this.',
    ar: 'لا يملك حسابك صلاحية هذا الإجراء.',
  },
  not_found: { status: 404, en: 'This record was not found.', ar: 'لم يُعثر على هذا السجل.' },
  id_reused: {
    status: 409,
    en: 'This id already belongs to a record with other content.',
    ar: 'هذا المعرّف مستخدم لسجل بمحتوى مختلف.',
  },
  changed_meanwhile: {
    status: 409,
    en: 'This was changed at the same moment by someone else. Try again.',
    ar: 'جرى تعديل هذا في اللحظة نفسها من جهة أخرى. حاول مجددًا.',
  },
  too_large: { status: 413, en: 'The request is too large.', ar: 'حجم الطلب أكبر من المسموح.' },
  too_fast: {
    status: 429,
    en: 'Too many requests. Wait a minute and try again.',
    ar: 'طلبات كثيرة. انتظر دقيقة ثم حاول مجددًا.',
  },
  server_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    ar: 'حدث خطأ لدينا. حاول مجددًا.',
  },
  unavailable: {
    status: 503,
    en: 'The service is briefly unavailable. Try again in a moment.',
    ar: 'الخدمة غير متاحة مؤقتًا. حاول بعد قليل.',
  },
  timed_out: { en: 'The server took too long to answer.', ar: 'تأخر الخادم في الرد.' },
  no_connection: {
    en: 'No connection. Check your network and try again.',
    ar: 'لا يوجد اتصال. تحقق من الشبكة ثم حاول مجددًا.',
  },
});
