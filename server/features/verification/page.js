// The page that a pharmacist's camera opens: both languages at once, and no script.
import { FORMS, FREQUENCIES } from '#rules/prescribing/vocabulary.js';

const VERDICTS = {
  valid: { en: 'Valid prescription', ar: 'وصفة سارية' },
  voided: { en: 'Voided. Do not dispense.', ar: 'ملغاة. لا تُصرف.' },
  expired: { en: 'Expired. Do not dispense.', ar: 'منتهية الصلاحية. لا تُصرف.' },
};

const STYLE = `
body { font: 16px/1.5 system-ui, sans-serif; color: #1a2b32; background: #fff; max-width: 36rem; margin: auto; padding: 16px; overflow-wrap: anywhere }
h1 { font-size: 1.3rem; color: #fff; background: #b42318; padding: 16px; border-radius: 12px; margin-top: 0 }
h1.valid { background: #005f73 }
h2 { font-size: 1.1rem; color: #005f73; margin-bottom: 0 }
.both { display: flex; justify-content: space-between; gap: 16px }
dt { color: #5c6b73; font-size: 0.875rem; margin-top: 10px }
dd { margin: 0; padding-bottom: 10px; border-bottom: 1px solid #b8e4ee }
a { display: block; color: #005f73; padding: 12px 0 }`;

const escaped = text => String(text).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
const isolated = text => `<bdi>${escaped(text)}</bdi>`;
const both = ({ en, ar }) =>
  `<span class="both"><span>${escaped(en)}</span><span lang="ar" dir="rtl">${escaped(ar)}</span></span>`;
const fact = (en, ar, html) => `<dt>${both({ en, ar })}</dt><dd>${html}</dd>`;
const timeOf = instant => `${instant.slice(0, 16).replace('T', ' ')} UTC`;

const medicine = item =>
  [
    `<p><strong>${isolated(item.name)} ${isolated(item.dose)}</strong>`,
    both(FORMS[item.form]),
    both(FREQUENCIES[item.frequency]),
    both({ en: `Days: ${item.duration_days}`, ar: `الأيام: ${item.duration_days}` }),
    both({ en: `Quantity: ${item.quantity}`, ar: `الكمية: ${item.quantity}` }),
    '</p>',
  ].join('');

export const pageOf = ({ status, prescriber, ...record }) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escaped(record.serial)}</title>
<style>${STYLE}</style>
<main>
<h1 class="${status}">${both(VERDICTS[status])}</h1>
<dl>
${fact('Serial number', 'الرقم التسلسلي', isolated(record.serial))}
${fact('Patient’s initials', 'الأحرف الأولى لاسم المريض', isolated(record.patient_initials))}
${fact('Prescriber', 'الطبيب', isolated(prescriber.full_name))}
${fact('Licence', 'الترخيص', isolated(`${prescriber.licence_number} (${prescriber.licence_country})`))}
${fact('Signed', 'وقت التوقيع', timeOf(record.signed_at))}
${status === 'voided' ? '' : fact('Valid until', 'سارية حتى', timeOf(record.expires_at))}
</dl>
<h2>${both({ en: 'Medicines', ar: 'الأدوية' })}</h2>
${record.items.map(medicine).join('\n')}
<dl>${fact('Signed file’s SHA-256', 'بصمة الملف الموقّع', `<code>${escaped(record.sha256)}</code>`)}</dl>
<a href="../signing-certificate">${both({ en: 'Download the certificate', ar: 'تنزيل الشهادة' })}</a>
</main>
</html>`;
