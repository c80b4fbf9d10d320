import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from '@api/failure';
import { useSessionMove } from '@api/services/sessions';
import { notesParamsOf } from '@screens/sessions';
import { ask, toast } from '@store/overlays';
import { sessionRefusals } from '#rules/sessions/refusals.js';

const OUTCOMES = { completed: 'completed', in_progress: 'tooShort' };

function stopOf({ closed, failure }) {
  const refusal = failure ?? (sessionRefusals[closed] && toFailure(sessionRefusals[closed]()));
  if (refusal) return { outcome: 'refused', problem: refusal.message };
  return closed && { outcome: closed === 'ended' ? 'ended' : 'dropped' };
}

/** Leads out of the call: to the notes after End, and to the session when it stops by itself. Gives End's action. */
export function useCallExit(session, call) {
  const { t } = useTranslation('call');
  const navigation = useNavigation();
  const ending = useSessionMove(session.id, 'end');
  const [ended, setEnded] = useState(null);
  const [left, setLeft] = useState(false);
  const exit = call.phase === 'ending' ? ended : stopOf(call);

  async function end() {
    call.hangUp();
    const outcome = await ending.mutateAsync().then(
      ({ status }) => OUTCOMES[status] ?? 'ended',
      () => 'unconfirmed',
    );
    if (outcome === 'completed') toast(t('completed'));
    else if (outcome !== 'ended') toast(`${t(`${outcome}.title`)}\n${t(`${outcome}.body`)}`, 'warning');
    setEnded({ outcome, toNotes: true });
  }

  usePreventRemove(!exit, async () => {
    if (call.phase === 'ending') return;
    const question = { title: t('leave.title'), body: t('leave.body'), decline: t('leave.stay') };
    if (await ask({ ...question, confirm: t('end'), danger: true })) end();
  });

  useEffect(() => {
    if (!exit || left) return;
    setLeft(true);
    if (exit.problem) toast(exit.problem, 'danger');
    navigation.popTo('Session', { sessionId: session.id, callOutcome: exit.outcome });
    if (exit.toNotes) navigation.push('Notes', notesParamsOf(session));
  }, [exit, left, navigation, session]);

  return end;
}
