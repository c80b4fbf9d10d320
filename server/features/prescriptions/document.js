// The PDF is drawn from the frozen record alone, so that a void copy repeats what was signed.
import moment from 'moment-timezone';
import { toCardinal as inArabic } from 'n2words/ar-SA';
import { toCardinal as inEnglish } from 'n2words/en-US';
import { renderSVG } from 'uqr';
import { verifyUrlOf } from '#features/verification/address.js';
import { storeFile } from '#platform/files.js';
import { renderPdf } from '#platform/pdf/render.js';
import { signPdf } from '#platform/pdf/sign.js';
import { directionOf, withDosesInOrder } from '#rules/prescribing/direction.js';
import { FORMS, FREQUENCIES } from '#rules/prescribing/vocabulary.js';
import { withoutDirectionControls } from '#rules/text.js';
import { ageOn, dateIn } from '#rules/time.js';

const TEMPLATE = new URL('./prescription.typ', import.meta.url);
// More lines than this would make one medicine taller than a page.
const MAX_LINES = 12;

function typed(text) {
  const lines = text.split(/\s*[\r\n]\s*/);
  const joined = lines.join(lines.length > MAX_LINES ? ' · ' : '\n');
  return { text: withDosesInOrder(joined), direction: directionOf(joined) };
}

const timeIn = (instant, zone) => moment.tz(instant, zone).locale('en').format('YYYY-MM-DD HH:mm [UTC]Z');

const lineOf = (item, index) => ({
  number: String(index + 1),
  name: typed(item.name),
  dose: item.dose,
  form: FORMS[item.form],
  frequency: FREQUENCIES[item.frequency],
  days: String(item.duration_days),
  quantity: String(item.quantity),
  quantity_in_words: { en: inEnglish(item.quantity), ar: inArabic(item.quantity) },
  instructions: typed(item.instructions),
});

function contentOf(prescription) {
  const { clinic, prescriber, patient } = prescription.snapshot;
  const zone = prescriber.timezone;
  return {
    clinic,
    serial: prescription.serial,
    author: withoutDirectionControls(prescriber.full_name),
    signed_at: timeIn(prescription.signed_at, zone),
    prescriber: {
      name: typed(prescriber.full_name),
      licence: typed(`${prescriber.licence_number} (${prescriber.licence_country})`),
    },
    patient: {
      name: typed(patient.full_name),
      birth_date: patient.birth_date,
      age: String(Math.max(0, ageOn(patient.birth_date, dateIn(prescription.signed_at, zone)))),
      allergies: typed(patient.allergies),
    },
    diagnosis: typed(prescription.diagnosis),
    items: prescription.items.map(lineOf),
    void: prescription.voided_at && {
      reason: typed(prescription.void_reason),
      at: timeIn(prescription.voided_at, zone),
    },
  };
}

/** Renders, signs and stores the PDF, marked void if the prescription is. Gives `{id, path, sha256}`. */
export async function storePrescriptionPdf(tx, prescription) {
  const content = contentOf(prescription);
  const qr = renderSVG(verifyUrlOf(tx, prescription.id), { ecc: 'M', border: 4 });
  const unsigned = await renderPdf(TEMPLATE, { ...content, qr }, tx.clock.now());
  return storeFile(tx, {
    purpose: 'prescription',
    ownerId: prescription.provider_id,
    contentType: 'application/pdf',
    bytes: await signPdf(tx, unsigned, { holder: prescription.provider_id, name: content.author }),
    claimed: true,
  });
}
