// Who the tour meets, and what they write, in each language.
import { PSYCHIATRIST, SAMPLE_PATIENTS } from '../../server/demo/samples/people.js';

export { APPLICANT, PSYCHIATRIST, PSYCHOLOGIST, REVIEWER } from '../../server/demo/samples/people.js';

export const CAST = {
  en: {
    patient: SAMPLE_PATIENTS[0],
    colleague: 'Huda Nasser',
    rejection: 'The scan cuts off the expiry date. Please send the whole page.',
    note: 'Sleeping better, and back at work three days a week. The nausea has settled. No thoughts of self-harm. Continue the same dose and review in four weeks.',
    diagnosis: 'Major depressive disorder, moderate',
    interventions: 'Weekly behavioural activation, with a monthly medication review.',
    goal: 'Walk for 20 minutes a day',
    instructions: 'At bedtime',
    referral: 'Low mood has not lifted after ten sessions. Please assess for medication.',
  },
  ar: {
    patient: SAMPLE_PATIENTS[1],
    colleague: 'هدى ناصر',
    rejection: 'تاريخ الانتهاء غير ظاهر في الصورة. يُرجى إرسال الصفحة كاملة.',
    note: 'القلق أخف والنوم أفضل، وعادت إلى العمل ثلاثة أيام في الأسبوع. لا أفكار لإيذاء النفس. نستمر على الجرعة نفسها ونراجع بعد أربعة أسابيع.',
    diagnosis: 'اضطراب القلق العام',
    interventions: 'علاج معرفي سلوكي أسبوعي، مع مراجعة شهرية للدواء.',
    goal: 'المشي 20 دقيقة يوميًا',
    instructions: 'قبل النوم',
    referral: 'لم يتحسن المزاج بعد عشر جلسات. أرجو تقييم الحاجة إلى دواء.',
  },
};

/** A sample account's fields, its password and a client of the API in one. */
export async function sampleAccount(clinic, { email } = PSYCHIATRIST) {
  const { password } = clinic.signIns.find(account => account.email === email);
  return clinic.signedIn(await clinic.stranger.post('/auth/login', { email, password }), password);
}
