import { defineRefusals } from '../refusal.js';

export const scheduleRefusals = defineRefusals({
  end_before_start: { en: 'The end must come after the start.', ar: 'يجب أن تأتي النهاية بعد البداية.' },
  rule_not_multiple: {
    en: ({ minutes }) => `These hours do not divide into ${minutes}-minute sessions.`,
    ar: ({ minutes }) => `لا تنقسم هذه الفترة إلى جلسات مدة كل منها ${minutes} دقيقة.`,
  },
  rule_overlap: {
    en: 'These hours overlap others on the same day.',
    ar: 'تتداخل هذه الفترة مع فترة أخرى في اليوم نفسه.',
  },
  price_missing: { status: 400, en: 'Enter a price above zero.', ar: 'أدخل سعرًا أكبر من صفر.' },
  price_too_high: { status: 400, en: 'This price is too high.', ar: 'هذا السعر مرتفع جدًا.' },
  block_has_sessions: {
    en: 'Sessions are booked in this time. Cancel them first, or block another time.',
    ar: 'توجد جلسات محجوزة في هذا الوقت. ألغِها أولًا أو احجب وقتًا آخر.',
  },
  range_too_long: {
    en: ({ days }) => `Ask for at most ${days} days at a time.`,
    ar: ({ days }) => `اطلب ${days} يومًا على الأكثر في كل مرة.`,
  },
  slot_not_open: { status: 409, en: 'This time is not open for booking.', ar: 'هذا الموعد غير متاح للحجز.' },
});
