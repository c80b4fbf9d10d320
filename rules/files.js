import { defineRefusals } from './refusal.js';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const FILE_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];
export const UPLOAD_PURPOSES = ['licence', 'attachment', 'bank_letter'];

export const fileRefusals = defineRefusals({
  file_too_large: {
    status: 413,
    en: 'This file is over 10 MB. Choose a smaller one.',
    ar: 'حجم الملف يتجاوز 10 ميغابايت. اختر ملفًا أصغر.',
  },
  file_type_unsupported: {
    en: 'Choose a PDF, or a JPEG, PNG or WebP image.',
    ar: 'اختر ملف PDF أو صورة JPEG أو PNG أو WebP.',
  },
  file_unavailable: {
    en: 'This file is no longer available. Upload it again.',
    ar: 'لم يعد هذا الملف متاحًا. ارفعه من جديد.',
  },
  upload_incomplete: {
    status: 400,
    en: 'Send a form with a purpose, then one file.',
    ar: 'أرسل نموذجًا يحوي الغرض ثم ملفًا واحدًا.',
  },
});
