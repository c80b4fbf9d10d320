import { useEffect } from 'react';

/** Shows a field's error without waiting for the field to be left, once more typing would not help. */
export function useEarlyError({ values, setFieldTouched }, name, canJudge) {
  const due = canJudge(values[name]);
  useEffect(() => {
    if (due) setFieldTouched(name, true);
  }, [due, name, setFieldTouched]);
}
