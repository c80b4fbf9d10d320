import { useTranslation } from 'react-i18next';
import { useSessionsBetween, useUnfinishedSessions } from '@api/services/sessions';
import { SessionCard } from '@components/SessionCard';
import { Button, Empty, Hint, Loaded, Notice, Page, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { useProvider } from '@store/account';
import { expiryWarningDays } from '#rules/accounts/licence.js';
import { isUnfinished, needsAction, whyNotJoin } from '#rules/sessions/moves.js';
import { dateIn, endOfDate, startOfDate, toMs } from '#rules/time.js';
import { LateRemindersNotice } from './LateRemindersNotice';
import { UpNext } from './UpNext';

const SessionGroup = ({ title, hint, sessions, dated }) =>
  sessions.length > 0 && (
    <>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {hint && <Hint>{hint}</Hint>}
      {sessions.map(session => (
        <SessionCard key={session.id} session={session} dated={dated} />
      ))}
    </>
  );

export function TodayTab({ navigation }) {
  const { t } = useTranslation('today');
  const provider = useProvider();
  const formats = useFormats();
  const now = useNow();
  const date = dateIn(now, formats.zone);
  const today = useSessionsBetween(startOfDate(date, formats.zone), endOfDate(date, formats.zone));
  const unfinished = useUnfinishedSessions();

  // Around midnight, a session of another day can be open to join.
  const upcoming = (unfinished.data ?? []).filter(
    session =>
      !whyNotJoin(session, now) ||
      (dateIn(session.starts_at, formats.zone) === date && !needsAction(session, now)),
  );
  const next = upcoming.find(session => toMs(session.ends_at) > now);
  const closed = (today.data ?? []).filter(session => !isUnfinished(session));

  return (
    <Page refreshes={[today, unfinished]}>
      {expiryWarningDays(provider, now) !== null && (
        <Notice
          tone="warning"
          title={t('licence.title', { date: formats.on(provider.licence_expiry) })}
          text={t('licence.body')}
        >
          <Button
            compact
            variant="outlined"
            title={t('licence.renew')}
            onPress={() => navigation.navigate('LicenceStatus')}
          />
        </Notice>
      )}
      {next && <LateRemindersNotice />}
      <Loaded query={unfinished}>
        {sessions => (
          <>
            {next && <UpNext session={next} now={now} />}
            <SessionGroup title={formats.day(now)} sessions={upcoming} />
            {upcoming.length === 0 && (
              <Empty
                icon="calendar-check-outline"
                title={t(closed.length > 0 ? 'noMore' : 'empty')}
                hint={t('emptyHint')}
                action={
                  <Button
                    compact
                    variant="tinted"
                    title={t('openSchedule')}
                    onPress={() => navigation.navigate('Schedule')}
                  />
                }
              />
            )}
            <SessionGroup
              dated
              title={t('needsAction')}
              hint={t('sessions:overdue')}
              sessions={sessions.filter(session => needsAction(session, now))}
            />
            <SessionGroup title={t('closed')} sessions={closed} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
