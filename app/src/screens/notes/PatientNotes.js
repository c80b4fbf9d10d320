import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNotes, useQueuedNotes } from '@api/services/notes';
import { Badge, Card, Hint, ListRow, Loaded, ShowMore } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { RiskBadge } from './Risk';

export function PatientNotes({ patient }) {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const formats = useFormats();
  const query = useNotes(patient.id);
  const queued = useQueuedNotes(visit => visit.patientId === patient.id);
  const open = note =>
    navigation.push('Notes', {
      sessionId: note.session_id,
      patientId: patient.id,
      patientName: patient.full_name,
    });

  return (
    <Card title={t('all')}>
      {queued.map(({ id, kind, status, payload }) => (
        <ListRow
          key={id}
          title={t(kind === 'note' ? 'text' : 'addendum')}
          trailing={
            status === 'failed' ? (
              <Badge tone="danger" text={t('notSent')} />
            ) : (
              <Badge tone="info" text={t('queued')} />
            )
          }
          onPress={() => navigation.push('Notes', payload.visit)}
        />
      ))}
      <Loaded query={query} rows={1} height={44}>
        {notes =>
          notes.length + queued.length === 0 ? (
            <Hint>{t('empty')}</Hint>
          ) : (
            notes.map(note => (
              <ListRow
                key={note.id}
                title={formats.date(note.starts_at)}
                subtitle={note.mood && t('mood', { mood: note.mood })}
                trailing={<RiskBadge risk={note.risk} />}
                onPress={() => open(note)}
              />
            ))
          )
        }
      </Loaded>
      <ShowMore query={query} />
    </Card>
  );
}
