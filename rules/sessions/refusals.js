import { defineRefusals } from '../refusal.js';

const wrongState = (en, ar) => ({ status: 409, en, ar });

export const sessionRefusals = defineRefusals({
  session_closed: wrongState('This session has already been closed.', 'أُغلقت هذه الجلسة بالفعل.'),
  join_not_open: wrongState(
    'Joining opens 10 minutes before the start.',
    'يُفتح الانضمام قبل البدء بعشر دقائق.',
  ),
  join_closed: wrongState(
    'Joining closed 30 minutes after the scheduled end.',
    'أُغلق الانضمام بعد 30 دقيقة من موعد الانتهاء.',
  ),
  session_took_place: wrongState(
    'This session has taken place. End the call to complete it.',
    'عُقدت هذه الجلسة. أنهِ المكالمة لإكمالها.',
  ),
  no_show_too_early: wrongState(
    'A no-show can be marked from 15 minutes after the start.',
    'يمكن تسجيل الغياب بعد 15 دقيقة من موعد البدء.',
  ),
  patient_joined: wrongState(
    'The patient joined this session, so it is not a no-show.',
    'انضم المريض إلى هذه الجلسة، فلا يمكن تسجيل غيابه.',
  ),
  room_token_invalid: {
    status: 401,
    en: 'This call link is not valid any more.',
    ar: 'لم يعد رابط المكالمة صالحًا.',
  },
  capture_failed: wrongState(
    'The camera or microphone did not start. Close other apps that use them, and join again.',
    'تعذّر تشغيل الكاميرا أو الميكروفون. أغلق التطبيقات الأخرى التي تستخدمهما وانضم مجددًا.',
  ),
  not_in_call: wrongState('Join the call first.', 'انضم إلى المكالمة أولًا.'),
  joined_elsewhere: wrongState(
    'This call was joined from another device.',
    'جرى الانضمام إلى المكالمة من جهاز آخر.',
  ),
});
