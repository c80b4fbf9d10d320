import { setIn, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

/** A line of the form: its values, the line `above`, a way to `change` several, and a `field`'s name and label. */
export function useLine(index) {
  const { t } = useTranslation('prescriptions');
  const { values, setValues } = useFormikContext();
  const line = values.items[index];
  return {
    line,
    above: values.items[index - 1],
    // From the latest values, since `line` is only as fresh as the part that reads it.
    change: changes =>
      setValues(latest => setIn(latest, `items.${index}`, { ...latest.items[index], ...changes })),
    field: name => ({ name: `items.${index}.${name}`, label: t(`fields.${name}`) }),
  };
}
