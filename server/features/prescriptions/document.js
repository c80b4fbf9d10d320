// The PDF is drawn from the frozen record alone, so that a void copy repeats what was signed.
import { verifyUrlOf } from '#features/verification/address.js';
import { wordingOf } from '#features/verification/line-wording.js';
import { timeIn } from '#features/verification/times.js';
import { storeFile } from '#platform/files.js';
import { renderSignedPdf } from '#platform/pdf/render.js';
import { directionOf, withDosesInOrder } from '#rules/prescribing/direction.js';
import { withGenerics } from '#rules/prescribing/formulary.js';
import { printable } from '#rules/prescribing/printable.js';
import { withoutDirectionControls } from '#rules/text.js';
import { ageOn, dateIn } from '#rules/time.js';

const TEMPLATE = new URL('./prescription.typ', import.meta.url);
// More lines than this would make one medicine taller than a page.
const MAX_LINES = 12;
// Past this, as when every character prints as its code, a medicine is let run on to the next page.
const MAX_UNBROKEN_LENGTH = 1000;
const SPACE_BEFORE_UNIT = /(?<=\d) (?=(?:mg|mcg|g|ml)\b)/gi;
// A word too long for a cell may break after 16 letters, or after 24 if that would cut a number.
const UP_TO_BREAK = /[^]*?(?:\S{16}(?=\S{8})(?![\p{M}\d.,])|\S{24}(?!\p{M})|$)/gu;

/** What a person typed, in its own direction. A line may also break between `pieces`. */
function typed(text) {
  const lines = text.split(/\s*[\r\n]\s*/);
  const joined = lines.join(lines.length > MAX_LINES ? ' | ' : '\n');
  const ordered = printable(withDosesInOrder(joined)).replace(SPACE_BEFORE_UNIT, '\u00A0');
  return { pieces: ordered.match(UP_TO_BREAK).filter(Boolean), direction: directionOf(joined) };
}

function linesOf({ items, snapshot }) {
  const wordings = wordingOf(items);
  return items.map(({ name, dose, instructions }, index) => ({
    ...wordings[index],
    name: typed(withGenerics(name, snapshot.generics?.[index])),
    dose,
    instructions: instructions ? typed(instructions) : null,
    tall: printable(name + instructions).length > MAX_UNBROKEN_LENGTH,
  }));
}

function contentOf(prescription) {
  const { clinic, prescriber, patient } = prescription.snapshot;
  const zone = prescriber.timezone;
  return {
    clinic,
    serial: prescription.serial,
    replaces: prescription.replaces_id ? prescription.original_serial : null,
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
      allergies: patient.allergies ? typed(patient.allergies) : null,
    },
    diagnosis: typed(prescription.diagnosis),
    items: linesOf(prescription),
    void: prescription.voided_at
      ? { reason: typed(prescription.void_reason), at: timeIn(prescription.voided_at, zone) }
      : null,
  };
}

/** The signed bytes, marked void if the prescription is. */
export function renderPrescriptionPdf(context, prescription) {
  const content = contentOf(prescription);
  return renderSignedPdf(context, TEMPLATE, content, {
    signer: { holder: prescription.provider_id, name: content.author },
    link: verifyUrlOf(context, prescription.id),
  });
}

/** Gives `{id, path, sha256}`. */
export const storePrescriptionPdf = async (tx, prescription) =>
  storeFile(tx, {
    purpose: 'prescription',
    ownerId: prescription.provider_id,
    contentType: 'application/pdf',
    bytes: await renderPrescriptionPdf(tx, prescription),
    claimed: true,
  });
