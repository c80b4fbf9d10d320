import { useTranslation } from 'react-i18next';
import { useSession } from '@api/services/sessions';
import { Screen } from '@components/Screen';
import { JoinButton, SessionStatus } from '@components/SessionCard';
import { Avatar, Badge, Button, Card, Fact, ListRow, Loaded, Notice, Page } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { isUnfinished } from '#rules/sessions/moves.js';
import { ClosingActions } from './ClosingActions';
import { notesParamsOf } from './notes-params';
import { PatientContacts } from './PatientContacts';

const PAYMENT_TONES = { unpaid: 'warning', paid: 'success', refunded: 'neutral' };
const EXPLAINED_OUTCOMES = ['tooShort', 'dropped', 'unconfirmed'];

export function SessionScreen({ navigation, route }) {
  const { t } = useTranslation('sessions');
  const formats = useFormats();
  const { sessionId, callOutcome } = route.params;
  const query = useSession(sessionId);

  return (
    <Screen title={t('title')}>
      <Page refreshes={[query]}>
        <Loaded query={query}>
          {session => (
            <>
              {isUnfinished(session) && EXPLAINED_OUTCOMES.includes(callOutcome) && (
                <Notice
                  tone="warning"
                  title={t(`call:${callOutcome}.title`)}
                  text={t(`call:${callOutcome}.body`)}
                />
              )}
              <Card>
                <ListRow
                  own
                  leading={<Avatar name={session.patient_name} />}
                  title={session.patient_name}
                  subtitle={t('openPatient')}
                  onPress={() => navigation.navigate('Patient', { patientId: session.patient_id })}
                />
                <PatientContacts patientId={session.patient_id} />
              </Card>
              <Card>
                <Fact label={t('facts.status')}>
                  <SessionStatus session={session} />
                </Fact>
                <Fact label={t('facts.date')} value={formats.at(session.starts_at, 'dddd, D MMM YYYY')} />
                <Fact
                  label={t('facts.time')}
                  value={`${formats.time(session.starts_at)} – ${formats.time(session.ends_at)}`}
                />
                <Fact label={t('facts.price')} value={formats.money(session.price_minor, session.currency)} />
                <Fact label={t('facts.payment')}>
                  <Badge
                    tone={PAYMENT_TONES[session.payment_status]}
                    text={t(`payment.${session.payment_status}`)}
                  />
                </Fact>
                {session.together_seconds >= 60 && (
                  <Fact
                    label={t('facts.together')}
                    value={t('common:minutes', { count: Math.floor(session.together_seconds / 60) })}
                  />
                )}
              </Card>
              {session.status === 'cancelled' && (
                <Notice
                  own
                  tone="neutral"
                  title={t(session.cancelled_by === 'patient' ? 'cancel.byPatient' : 'cancel.done')}
                  text={session.cancel_reason}
                />
              )}
              <JoinButton session={session} />
              <Button
                variant={session.status === 'completed' ? 'filled' : 'outlined'}
                icon="note-edit-outline"
                title={t('notes:open')}
                onPress={() => navigation.push('Notes', notesParamsOf(session))}
              />
              <ClosingActions session={session} />
            </>
          )}
        </Loaded>
      </Page>
    </Screen>
  );
}
