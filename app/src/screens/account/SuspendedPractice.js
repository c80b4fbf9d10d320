import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnfinishedSessions } from '@api/services/sessions';
import { Avatar, Card, Hint, ListRow, Loaded } from '@components/ui';
import { useFormats } from '@hooks/useFormats';

const STILL_OPEN = [
  { screen: 'Patients', icon: 'account-multiple-outline', title: 'common:tabs.Patients' },
  { screen: 'Finances', icon: 'wallet-outline', title: 'common:tabs.Finances' },
  { screen: 'Team', icon: 'account-group-outline', title: 'team:form.title' },
];

/** What a suspended provider still reaches, in place of Home. */
export function SuspendedPractice() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const formats = useFormats();
  const booked = useUnfinishedSessions();
  const renderSession = session => (
    <ListRow
      key={session.id}
      leading={<Avatar name={session.patient_name} />}
      title={session.patient_name}
      subtitle={formats.dateTime(session.starts_at)}
      own
      onPress={() => navigation.navigate('Session', { sessionId: session.id })}
    />
  );

  return (
    <>
      <Card title={t('booked.title')}>
        <Loaded query={booked} rows={1}>
          {sessions => (sessions.length > 0 ? sessions.map(renderSession) : <Hint>{t('booked.none')}</Hint>)}
        </Loaded>
      </Card>
      <Card>
        {STILL_OPEN.map(({ screen, icon, title }) => (
          <ListRow key={screen} icon={icon} title={t(title)} onPress={() => navigation.navigate(screen)} />
        ))}
      </Card>
    </>
  );
}
