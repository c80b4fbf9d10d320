import { FormikProvider, getIn, useFormikContext } from 'formik';
import { memo, useDeferredValue, useState } from 'react';

/** The value as it was when `key` last changed. */
function useHeld(value, key) {
  const [held, hold] = useState({ value, key });
  if (held.key === key) return held.value;
  hold({ value, key });
  return value;
}

/**
 * Formik renders every field at each keystroke. A part that is wrapped here renders at once when one of the fields
 * that it `shows` changes, after the keystroke is drawn when one that it `reads` does, and otherwise not at all.
 * An `index` prop names the line that the fields belong to.
 */
export function typedFirst({ shows, reads = [] }, Part) {
  const MemoisedPart = memo(Part);
  return function TypedFirst(props) {
    const form = useFormikContext();
    const pick = (state, fields) =>
      fields.map(field => getIn(state, 'index' in props ? `items.${props.index}.${field}` : field));
    const shown = JSON.stringify([form.values, form.errors, form.touched].map(state => pick(state, shows)));
    const read = useDeferredValue(JSON.stringify(pick(form.values, reads)));
    return (
      <FormikProvider value={useHeld(form, shown + read)}>
        <MemoisedPart {...props} />
      </FormikProvider>
    );
  };
}
