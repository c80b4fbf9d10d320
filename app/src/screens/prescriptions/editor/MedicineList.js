import { useFormikContext } from 'formik';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/ui';
import { isBlank } from '#rules/prescribing/lines.js';
import { MAX_ITEMS } from '#rules/prescribing/schemas.js';
import { MedicineFields } from './MedicineFields';
import { MedicineSummary } from './MedicineSummary';
import { useLineWarnings } from './useLineWarnings';
import { useRearranging } from './useRearranging';

const AddButton = memo(function AddButton({ count, onAdd }) {
  const { t } = useTranslation('prescriptions');
  return <Button variant="tinted" icon="plus" title={t('addMedicine')} onPress={() => onAdd(count)} />;
});

/** One line is open for typing, and the others are folded into summaries. */
export function MedicineList(context) {
  const { values, errors, submitCount, isSubmitting } = useFormikContext();
  const lines = values.items;
  const warnings = useLineWarnings(lines, context);
  const [open, setOpen] = useState(lines.length === 1 ? 0 : null);
  const { addAt, addStep, remove } = useRearranging(setOpen, isBlank(lines[open] ?? {}));
  const hasRoom = lines.length < MAX_ITEMS;

  // A refused review opens the first line that needs work.
  const [attemptsShown, setAttemptsShown] = useState(submitCount);
  if (attemptsShown !== submitCount && !isSubmitting) {
    setAttemptsShown(submitCount);
    if (errors.items) setOpen(lines.findIndex((line, index) => errors.items[index]));
  }

  return (
    <>
      {lines.map((line, index) =>
        index === open ? (
          <MedicineFields
            key={index}
            index={index}
            warnings={warnings[index]}
            onRemove={lines.length > 1 && remove}
            onAddStep={hasRoom && Boolean(line.name) && addStep}
          />
        ) : (
          <MedicineSummary
            key={index}
            index={index}
            line={line}
            warningKind={warnings[index]?.[0]?.kind}
            serious={warnings[index]?.[0]?.serious}
            unfinished={submitCount > 0 && Boolean(errors.items?.[index])}
            onOpen={setOpen}
          />
        ),
      )}
      {hasRoom && <AddButton count={lines.length} onAdd={addAt} />}
    </>
  );
}
