import { useTranslation } from 'react-i18next';
import { Screen } from '@components/Screen';
import { Card, Hint, Page, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { AddendumForm } from './AddendumForm';
import { NoteContents } from './NoteContents';
import { QueuedNote } from './QueuedNote';
import { RiskReminder } from './Risk';

/** The server's `note`, if it has one yet, and then what is `queued` for this session. */
export function SubmittedNote({ visit, note, queued }) {
  const { t } = useTranslation('notes');
  const formats = useFormats();
  const recorded = note ? [note, ...note.addenda] : [];
  const unrecorded = queued.filter(
    item => item.status === 'failed' || !recorded.some(entry => entry.id === item.id),
  );
  const risks = [note?.risk, ...queued.map(item => item.payload.request.risk)];

  return (
    <Screen title={t('title')}>
      <Page narrow>
        <Text variant="title" own>
          {visit.patientName}
        </Text>
        <RiskReminder risk={risks.find(risk => risk === 'high')} />
        {recorded.map(entry => (
          <Card key={entry.id}>
            <Hint>
              {entry === note
                ? t('lockedAt', { time: formats.dateTime(note.submitted_at) })
                : t('addendumAt', { time: formats.dateTime(entry.created_at) })}
            </Hint>
            <NoteContents entry={entry} />
          </Card>
        ))}
        {unrecorded.map(item => (
          <QueuedNote key={item.id} item={item} overtaken={Boolean(note)} />
        ))}
        {note && queued.every(item => item.status !== 'failed') && <AddendumForm visit={visit} note={note} />}
      </Page>
    </Screen>
  );
}
