import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnfinishedSessions } from '@api/services/sessions';
import { askToNotify, setNotifications } from '@device/notifications';
import { isSignedIn, useAccount } from '@store/account';
import { usePreferences } from '@store/preferences';
import { useServerClock } from '@store/server-clock';
import { isPractising } from '#rules/accounts/licence.js';
import { joinOpensAt } from '#rules/sessions/moves.js';
import { SECOND } from '#rules/time.js';
import { useFormats } from './useFormats';
import { useNotifiesOnTime } from './useNotifiesOnTime';

const NO_SESSIONS = [];

// One change at a time, so that an older list never lands on top of a newer one.
let changes = Promise.resolve();
function replaceReminders(reminders, kind) {
  const replace = () => setNotifications(reminders, kind);
  changes = changes.then(replace, replace);
}

/** Keeps one notification pending for each booked session, due when its Join opens. None names the patient. */
export function useSessionReminders() {
  const { t } = useTranslation('sessions');
  const formats = useFormats();
  const practising = useAccount(({ provider }) => Boolean(provider && isPractising(provider)));
  const wanted = usePreferences(preferences => preferences.reminders) && practising;
  const unfinished = useUnfinishedSessions({ enabled: wanted }).data;
  const sessions = wanted ? unfinished : NO_SESSIONS;
  // Notifications run on the phone's clock. Rounding keeps each reconnection from setting them all again.
  const offsetMs = useServerClock(clock => Math.round(clock.offsetMs / SECOND) * SECOND);
  const onTime = useNotifiesOnTime();
  const [allowed, setAllowed] = useState(false);

  const needsPermission = sessions?.length > 0;
  useEffect(() => {
    if (needsPermission) askToNotify().then(setAllowed);
  }, [needsPermission]);

  useEffect(() => {
    // Until the sessions have loaded, the reminders of the last launch stand.
    if (!sessions) return;
    const reminders = sessions
      .filter(session => session.status === 'booked')
      .map(session => ({
        id: session.id,
        at: joinOpensAt(session) - offsetMs,
        title: t('reminder.title'),
        body: t('reminder.body', { time: formats.time(session.starts_at) }),
      }));
    replaceReminders(reminders, t('reminder.kind'));
    // `allowed` and `onTime` change what the system does with the same list.
  }, [sessions, offsetMs, t, formats, allowed, onTime]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it is closed, and the reminders must outlive that.
      if (!isSignedIn(useAccount.getState())) replaceReminders([]);
    },
    [],
  );
}
