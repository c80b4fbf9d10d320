import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SessionStatus } from '@components/SessionCard';
import { Card, Hint, ListRow, Loaded, ShowMore } from '@components/ui';
import { useFormats } from '@hooks/useFormats';

export function PatientSessions({ query }) {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const formats = useFormats();
  return (
    <Card title={t('sessions')}>
      <Loaded query={query} rows={2} height={44}>
        {sessions =>
          sessions.length === 0 ? (
            <Hint>{t('noSessions')}</Hint>
          ) : (
            sessions.map(session => (
              <ListRow
                key={session.id}
                title={formats.date(session.starts_at)}
                subtitle={formats.time(session.starts_at)}
                trailing={<SessionStatus session={session} />}
                onPress={() => navigation.push('Session', { sessionId: session.id })}
              />
            ))
          )
        }
      </Loaded>
      <ShowMore query={query} />
    </Card>
  );
}
