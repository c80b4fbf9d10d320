// The page that a pharmacist's camera opens: both languages at once, with no script and nothing more to fetch.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { wordingOf } from './line-wording.js';
import { timeIn } from './times.js';

const STYLE = readFileSync(new URL('./page.css', import.meta.url), 'utf8');
const STYLE_HASH = createHash('sha256').update(STYLE).digest('base64');

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  // The address is the secret.
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

const DO_NOT_DISPENSE = { en: 'Do not dispense.', ar: 'لا تُصرف.' };
const CROSS = 'M8.5 8.5l7 7m0-7l-7 7';

// Each has a shape of its own, so that colour is not the only sign.
const VERDICTS = {
  valid: {
    icon: 'M7.5 12.5l3 3 6-7',
    title: { en: 'Valid prescription', ar: 'وصفة سارية' },
    advice: { en: 'Check that the paper matches this page.', ar: 'تحقق من مطابقة الورقة لهذه الصفحة.' },
  },
  voided: { icon: CROSS, title: { en: 'Voided prescription', ar: 'وصفة ملغاة' }, advice: DO_NOT_DISPENSE },
  expired: {
    icon: 'M12 7v5l3.5 2',
    title: { en: 'Expired prescription', ar: 'وصفة منتهية الصلاحية' },
    advice: DO_NOT_DISPENSE,
  },
  unknown: {
    icon: CROSS,
    title: { en: 'No prescription has this code', ar: 'لا توجد وصفة بهذا الرمز' },
    advice: { en: 'Do not dispense. Try scanning again.', ar: 'لا تُصرف. حاول مسح الرمز مرة أخرى.' },
  },
};

const escaped = text => String(text).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
const isolated = text => `<bdi>${escaped(text)}</bdi>`;
const inBoth = layout => words =>
  `<span class="${layout}"><span>${escaped(words.en)}</span> <span lang="ar" dir="rtl">${escaped(words.ar)}</span></span>`;
const [sideBySide, stacked] = [inBoth('both'), inBoth('each')];
const fact = (en, ar, html) => `<div><dt>${sideBySide({ en, ar })}</dt><dd>${html}</dd></div>`;

function verdictOf(status) {
  const { icon, title, advice } = VERDICTS[status];
  return `<section class="verdict ${status}">
<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="${icon}"/></svg>
<h1>${stacked(title)}</h1><p>${stacked(advice)}</p></section>`;
}

function medicinesOf(items) {
  const note = (kind, words, layout) => (words ? `<p class="${kind}">${layout(words)}</p>` : '');
  return wordingOf(items).map(
    ({ step, directions, quantity, controlled }, index) => `<li>
<h3>${isolated(items[index].name)} ${isolated(items[index].dose)}</h3>
${note('step', step, stacked)}${note('directions', directions, stacked)}
${note('quantity', quantity, sideBySide)}${note('controlled', controlled, stacked)}</li>`,
  );
}

function endOf({ status, expires_at: expiresAt, voided_at: voidedAt, prescriber }) {
  if (status === 'voided') return fact('Voided', 'وقت الإلغاء', timeIn(voidedAt, prescriber.timezone));
  const label = status === 'valid' ? ['Valid until', 'سارية حتى'] : ['Expired', 'وقت الانتهاء'];
  return fact(...label, timeIn(expiresAt, prescriber.timezone));
}

const documentOf = (title, body) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escaped(title)}</title>
<style>${STYLE}</style>
${body}
</html>`;

export const UNKNOWN_CODE_PAGE = documentOf(
  VERDICTS.unknown.title.en,
  `<main>${verdictOf('unknown')}</main>`,
);

export function pageOf(record) {
  const { status, serial, prescriber } = record;
  return documentOf(
    `${VERDICTS[status].title.en} ${serial}`,
    `<header>${sideBySide(record.clinic)}</header>
<main>
${verdictOf(status)}
<dl>
${fact('Serial number', 'الرقم التسلسلي', isolated(serial))}
${fact('Patient’s initials', 'الأحرف الأولى لاسم المريض', isolated(record.patient_initials))}
${endOf(record)}
</dl>
<h2>${sideBySide({ en: 'Medicines', ar: 'الأدوية' })}</h2>
<ol class="${status === 'valid' ? 'current' : 'withdrawn'}">${medicinesOf(record.items).join('\n')}</ol>
<h2>${sideBySide({ en: 'Prescriber', ar: 'الطبيب' })}</h2>
<dl>
${fact('Name', 'الاسم', isolated(prescriber.full_name))}
${fact('Licence', 'الترخيص', isolated(`${prescriber.licence_number} (${prescriber.licence_country})`))}
${fact('Signed', 'وقت التوقيع', timeIn(record.signed_at, prescriber.timezone))}
${fact('Signed file’s SHA-256', 'بصمة الملف الموقّع', `<code>${record.sha256}</code>`)}
</dl>
</main>
<footer>
<p>${stacked({ en: 'This page does not show whether it was already dispensed.', ar: 'لا تبيّن هذه الصفحة إن كانت الوصفة قد صُرفت من قبل.' })}</p>
<a href="../signing-certificate">${sideBySide({ en: 'Download the certificate', ar: 'تنزيل الشهادة' })}</a>
</footer>`,
  );
}
