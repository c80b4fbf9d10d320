import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { keepTyping, sendDraft } from '@api/services/prescription-drafts';
import { useForm } from '@hooks/useForm';
import { toContent } from '#rules/prescribing/lines.js';
import { fullPrescription } from '#rules/prescribing/schemas.js';

// Checking 20 lines is too slow for a keystroke. Errors are found on leaving a field, and cleared at a pause.
const VALIDATION_PAUSE_MS = 200;

/** The editor's form, which saves itself. `base` is `{id, patientId, origin, revision}`. Submitting opens the review. */
export function useDraftForm(base, initialValues) {
  const navigation = useNavigation();
  const form = useForm({
    schema: fullPrescription,
    initialValues,
    toRequest: toContent,
    validateOnChange: false,
    async onSubmit() {
      // A renewal may be signed without a keystroke.
      if (!base.revision) keepTyping(base, kept.current);
      await sendDraft(base.id);
      navigation.replace('Prescription', { prescriptionId: base.id });
    },
  });

  const { values, isValid, validateForm } = form;
  const kept = useRef(values);
  useEffect(() => {
    if (values !== kept.current) keepTyping(base, values);
    kept.current = values;
  }, [base, values]);

  useEffect(() => {
    if (isValid) return undefined;
    const pause = setTimeout(() => validateForm(values), VALIDATION_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [values, isValid, validateForm]);

  return form;
}
