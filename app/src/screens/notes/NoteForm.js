import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { queueNote } from '@api/services/notes';
import { SubmitButton, useFormField } from '@components/form';
import { Screen } from '@components/Screen';
import { Hint, Page, Text } from '@components/ui';
import { useForm } from '@hooks/useForm';
import { MAX_MOOD, noteRequest, RISKS } from '#rules/notes/schemas.js';
import { NoteChoice, NoteText } from './NoteFields';
import { RiskReminder } from './Risk';
import { handOverDraft, readNoteDraft, useNoteDraft } from './useNoteDraft';

const MOODS = Array.from({ length: MAX_MOOD }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

/** Apart from the screen, so that a keystroke renders only what reads the form. */
function NoteValues({ visit, children }) {
  const { sessionId } = visit;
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
    onSubmit: note => handOverDraft(sessionId, queueNote(visit, note)),
  });
  useNoteDraft(sessionId, form);
  return <FormikProvider value={form}>{children}</FormikProvider>;
}

const ChosenRiskReminder = () => <RiskReminder risk={useFormField('risk').value} />;

export function NoteForm({ visit }) {
  const { t } = useTranslation('notes');
  const risks = RISKS.map(value => ({ value, label: t(`risks.${value}`) }));
  const moods = [...MOODS, { value: null, label: t('notRated') }];
  const footer = (
    <>
      <Hint align="center">{t('locks')}</Hint>
      <SubmitButton title={t('submit')} />
    </>
  );
  return (
    <NoteValues visit={visit}>
      <Screen title={t('title')} footer={footer}>
        <Page narrow>
          <Text variant="title" own>
            {visit.patientName}
          </Text>
          <NoteChoice name="risk" label={t('risk')} options={risks} />
          <ChosenRiskReminder />
          <NoteText />
          <NoteChoice name="mood" label={t('moodScale')} optional options={moods} />
        </Page>
      </Screen>
    </NoteValues>
  );
}
