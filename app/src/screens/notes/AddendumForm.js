import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { queueAddendum } from '@api/services/notes';
import { SubmitButton, TextField } from '@components/form';
import { useForm } from '@hooks/useForm';
import { addendumRequest } from '#rules/notes/schemas.js';
import { handOverDraft, readNoteDraft, useNoteDraft } from './useNoteDraft';

/** A draft that never reached the record, perhaps overtaken by another device, is offered as an addendum. */
function unsentText(note) {
  const text = readNoteDraft(note.session_id)?.text ?? '';
  return [note, ...note.addenda].some(entry => entry.text === text.trim()) ? '' : text;
}

export function AddendumForm({ visit, note }) {
  const { t } = useTranslation('notes');
  const [initialValues] = useState(() => ({ id: uuid(), text: unsentText(note) }));
  const form = useForm({
    schema: addendumRequest,
    initialValues,
    async onSubmit(addendum, { resetForm }) {
      await handOverDraft(note.session_id, queueAddendum(visit, note.id, addendum));
      resetForm({ values: { id: uuid(), text: '' } });
    },
  });
  useNoteDraft(note.session_id, form);

  return (
    <FormikProvider value={form}>
      <TextField name="text" label={t('addendum')} multiline />
      <SubmitButton variant="outlined" title={t('addAddendum')} />
    </FormikProvider>
  );
}
