import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as uuid } from 'uuid';
import { useNoteSubmission } from '@api/services/notes';
import { ChoiceField, SubmitButton, TextField } from '@components/form';
import { Screen } from '@components/Screen';
import { Hint, Page, Text } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { toast } from '@store/overlays';
import { MAX_MOOD, MAX_NOTE_LENGTH, noteRequest, RISKS } from '#rules/notes/schemas.js';
import { RiskReminder } from './Risk';
import { dropNoteDraft, readNoteDraft, useNoteDraft } from './useNoteDraft';

const MOODS = Array.from({ length: MAX_MOOD }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function NoteForm({ sessionId, patientName }) {
  const { t } = useTranslation('notes');
  const submission = useNoteSubmission();
  const [initialValues] = useState(() => ({
    id: uuid(),
    session_id: sessionId,
    text: '',
    mood: null,
    risk: null,
    ...readNoteDraft(sessionId),
  }));
  const form = useForm({
    schema: noteRequest,
    initialValues,
    async onSubmit(note) {
      await submission.mutateAsync(note);
      await dropNoteDraft(sessionId);
      toast(t('submitted'));
    },
  });
  useNoteDraft(sessionId, form);

  const risks = RISKS.map(value => ({ value, label: t(`risks.${value}`) }));
  const footer = (
    <>
      <Hint align="center">{t('locks')}</Hint>
      <SubmitButton title={t('submit')} />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen title={t('title')} footer={footer}>
        <Page narrow>
          <Text variant="title" own>
            {patientName}
          </Text>
          <ChoiceField name="risk" label={t('risk')} options={risks} />
          <RiskReminder risk={form.values.risk} />
          <TextField
            name="text"
            label={t('text')}
            hint={t('length', { length: form.values.text.length, max: MAX_NOTE_LENGTH })}
            multiline
            inputStyle={styles.text}
          />
          <ChoiceField
            name="mood"
            label={t('moodScale')}
            optional
            options={[...MOODS, { value: null, label: t('notRated') }]}
          />
        </Page>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 200, maxHeight: 320 } });
