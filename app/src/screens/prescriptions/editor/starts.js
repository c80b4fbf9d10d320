// What the editor opens: `{id, patientId, origin, revision, values}`. A new draft has no revision.
import { v4 as uuid } from 'uuid';
import { readUnsent } from '@api/services/prescription-drafts';
import { toValues } from '#rules/prescribing/lines.js';

export const originalIdOf = origin => origin?.renews_id ?? origin?.replaces_id;

export const startFromSaved = draft => ({
  id: draft.id,
  patientId: draft.patient_id,
  origin: { renews_id: draft.renews_id, replaces_id: draft.replaces_id },
  revision: draft.revision,
  values: toValues(draft),
});

export const startAnew = ({ patientId, origin, values }) => ({ id: uuid(), patientId, origin, values });

/** Nothing, for as long as `history` lacks the prescription that is needed. */
export function startOf({ patientId, prescriptionId, origin }, history = []) {
  const find = wanted => history.find(({ id }) => id === wanted);
  if (prescriptionId) {
    const saved = find(prescriptionId);
    return readUnsent(prescriptionId) ?? (saved && startFromSaved(saved));
  }
  const original = find(originalIdOf(origin));
  return (!origin || original) && startAnew({ patientId, origin, values: toValues(original) });
}
