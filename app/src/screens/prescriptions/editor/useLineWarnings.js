import { useDeferredValue, useMemo } from 'react';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { checkPrescription } from '#rules/prescribing/checks.js';
import { drugsNamedIn } from '#rules/prescribing/formulary.js';
import { routeOf } from '#rules/prescribing/lines.js';
import { ageOn, dateIn, MINUTE } from '#rules/time.js';

const checkedPartOf = ({ instructions, quantity, ...line }) => ({ ...line, route: routeOf(line) });

/**
 * Each line's warnings, serious first, from what this device holds. The review has the server's own answer.
 * They are worked out after a keystroke is drawn, and only if it could change them.
 */
export function useLineWarnings(lines, { patient, history, origin }) {
  const { zone } = useFormats();
  const now = useNow(MINUTE);
  const written = useDeferredValue(JSON.stringify(lines.map(checkedPartOf)));

  return useMemo(() => {
    const items = JSON.parse(written);
    const { warnings } = checkPrescription({
      draft: { ...origin, items },
      history: history?.filter(({ status }) => status !== 'draft') ?? [],
      allergies: patient.allergies,
      age: ageOn(patient.birth_date, dateIn(now, zone)),
      now,
    });
    return items
      .map(({ name }) => drugsNamedIn(name))
      .map(drugs => warnings.filter(warning => warning.drugs.some(drug => drugs.includes(drug))));
  }, [written, origin, history, patient, now, zone]);
}
