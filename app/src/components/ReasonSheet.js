import { FormikProvider } from 'formik';
import { useForm } from '@hooks/useForm';
import { withReason } from '#rules/fields.js';
import { SubmitButton, TextField, useDiscardQuestion } from './form';
import { Sheet } from './ui';

/** Confirms a step that needs a written reason. `onConfirm` gets `{reason}`; `children` say what will happen. */
export function ReasonSheet({ title, label, confirm, onConfirm, onClose, children }) {
  const form = useForm({
    schema: withReason,
    initialValues: { reason: '' },
    async onSubmit(request) {
      await onConfirm(request);
      onClose();
    },
  });
  const { guarded, question } = useDiscardQuestion(form);
  return (
    <FormikProvider value={form}>
      <Sheet
        title={title}
        onClose={guarded(onClose)}
        footer={<SubmitButton variant="danger" title={confirm} />}
      >
        {children}
        <TextField name="reason" label={label} multiline />
        {question}
      </Sheet>
    </FormikProvider>
  );
}
