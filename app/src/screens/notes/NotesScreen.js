import { useTranslation } from 'react-i18next';
import { useQueuedNotes, useSessionNote } from '@api/services/notes';
import { Screen } from '@components/Screen';
import { Page, Skeleton } from '@components/ui';
import { useOnline } from '@store/connection';
import { NoteForm } from './NoteForm';
import { SubmittedNote } from './SubmittedNote';
import { readNoteDraft } from './useNoteDraft';

export function NotesScreen({ route: { params: visit } }) {
  const { t } = useTranslation('notes');
  const online = useOnline();
  const query = useSessionNote(visit);
  const queued = useQueuedNotes(({ sessionId }) => sessionId === visit.sessionId);
  const note = query.data?.[0];

  if (note || queued.length > 0) return <SubmittedNote visit={visit} note={note} queued={queued} />;
  // Writing never waits for a server that does not answer.
  if (query.data || query.errorUpdateCount > 0 || !online || readNoteDraft(visit.sessionId))
    return <NoteForm visit={visit} />;
  return (
    <Screen title={t('title')}>
      <Page narrow>
        <Skeleton />
      </Page>
    </Screen>
  );
}
