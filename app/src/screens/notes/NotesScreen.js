import { useTranslation } from 'react-i18next';
import { useNotes } from '@api/services/notes';
import { Screen } from '@components/Screen';
import { Page, Skeleton } from '@components/ui';
import { NoteForm } from './NoteForm';
import { SubmittedNote } from './SubmittedNote';

export function NotesScreen({ route }) {
  const { t } = useTranslation('notes');
  const { patientId, sessionId, patientName } = route.params;
  const query = useNotes(patientId, sessionId);
  const note = query.data?.[0];

  if (note) return <SubmittedNote note={note} patientName={patientName} />;
  // A failed load still opens the form, so that a note can be drafted offline.
  if (query.data || query.errorUpdateCount > 0)
    return <NoteForm sessionId={sessionId} patientName={patientName} />;
  return (
    <Screen title={t('title')}>
      <Page narrow>
        <Skeleton />
      </Page>
    </Screen>
  );
}
