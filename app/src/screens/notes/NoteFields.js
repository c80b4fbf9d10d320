// Formik renders every field at each key, which a long note cannot afford. These leave their controls alone.
import { useFormikContext } from 'formik';
import { memo, startTransition, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame, useFormField } from '@components/form';
import { Chips, Input } from '@components/ui';
import { MAX_NOTE_LENGTH } from '#rules/notes/schemas.js';
import { keepNoteText } from './useNoteDraft';

const SteadyChips = memo(Chips);
const SteadyInput = memo(Input);

function useSteadyField(name) {
  const { setFieldValue } = useFormikContext();
  const setValue = useCallback(value => setFieldValue(name, value), [name, setFieldValue]);
  return { ...useFormField(name), setValue };
}

export function NoteChoice({ name, options, ...frame }) {
  const { value, error, setValue } = useSteadyField(name);
  return (
    <FieldFrame {...frame} error={error}>
      <SteadyChips label={frame.label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}

/** The input holds its own text, so a key is painted before the rest of the form catches up. */
export function NoteText() {
  const { t } = useTranslation('notes');
  const { initialValues, errors } = useFormikContext();
  const { value, error: errorOnSubmit, setValue } = useSteadyField('text');
  const type = useCallback(
    text => {
      keepNoteText(initialValues, text);
      startTransition(() => {
        setValue(text);
      });
    },
    [initialValues, setValue],
  );
  const error = value.length > MAX_NOTE_LENGTH ? errors.text : errorOnSubmit;
  const hint = t('length', { length: value.length, max: MAX_NOTE_LENGTH });
  return (
    <FieldFrame label={t('text')} hint={hint} error={error}>
      <SteadyInput
        multiline
        label={t('text')}
        defaultValue={initialValues.text}
        invalid={Boolean(error)}
        inputStyle={styles.text}
        onChangeText={type}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 200, maxHeight: 320 } });
