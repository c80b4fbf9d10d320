import { defineRefusals } from '../refusal.js';

export const accountRefusals = defineRefusals({
  wrong_credentials: {
    status: 401,
    en: 'The email or password is not right.',
    ar: 'البريد الإلكتروني أو كلمة المرور غير صحيحة.',
  },
  wrong_password: { status: 403, en: 'This password is not right.', ar: 'كلمة المرور غير صحيحة.' },
  too_many_attempts: {
    status: 429,
    en: 'Too many wrong attempts. Try again in 15 minutes, or reset your password.',
    ar: 'محاولات خاطئة كثيرة. حاول بعد 15 دقيقة، أو أعد تعيين كلمة المرور.',
  },
  email_taken: {
    status: 409,
    en: 'An account with this email already exists.',
    ar: 'يوجد حساب بهذا البريد الإلكتروني.',
  },
  email_mismatch: {
    en: 'This is not the email of your account.',
    ar: 'هذا ليس البريد الإلكتروني لحسابك.',
  },
  licence_expired: { en: 'This licence has already expired.', ar: 'انتهت صلاحية هذا الترخيص.' },
  reset_code_invalid: {
    en: 'This code is wrong, used or expired. Ask for a new one.',
    ar: 'الرمز خاطئ أو مستخدم أو منتهي الصلاحية. اطلب رمزًا جديدًا.',
  },
  own_review: {
    status: 403,
    en: 'Another reviewer must review your own details.',
    ar: 'يجب أن يراجع بياناتك مراجع آخر.',
  },
  nothing_to_review: {
    status: 409,
    en: 'Nothing is waiting for review here any more.',
    ar: 'لم يعد هنا ما ينتظر المراجعة.',
  },
  stale_submission: {
    status: 409,
    en: 'Newer details have been submitted. Review those first.',
    ar: 'أُرسلت بيانات أحدث. راجعها أولًا.',
  },
});
