import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionMove } from '@api/services/sessions';
import { ReasonSheet } from '@components/ReasonSheet';
import { Button, Hint, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { ask } from '@store/overlays';
import { isLateCancellation } from '#rules/money/ledger.js';
import { isUnfinished, needsAction, tookPlace, whyNotCancel, whyNotNoShow } from '#rules/sessions/moves.js';

/** The ways to close a session from outside its call. */
export function ClosingActions({ session }) {
  const { t, i18n } = useTranslation('sessions');
  const formats = useFormats();
  const now = useNow();
  const cancellation = useSessionMove(session.id, 'cancel');
  const noShow = useSessionMove(session.id, 'no-show');
  const ending = useSessionMove(session.id, 'end');
  const [cancelling, setCancelling] = useState(false);
  if (!isUnfinished(session)) return null;

  const noShowRefusal = whyNotNoShow(session, now);
  async function confirmNoShow() {
    if (
      await ask({
        title: t('noShow.title'),
        body: t('noShow.body'),
        confirm: t('noShow.confirm'),
        danger: true,
      })
    )
      await noShow.mutateAsync();
  }

  return (
    <Stack>
      {needsAction(session, now) && <Hint>{t('overdue')}</Hint>}
      {tookPlace(session) && (
        <Button variant="outlined" icon="check" title={t('complete')} onPress={() => ending.mutateAsync()} />
      )}
      {!session.patient_joined && (
        <Stack gap="xs">
          <Button
            variant="outlined"
            icon="account-off-outline"
            title={t('noShow.action')}
            disabled={noShowRefusal !== null}
            onPress={confirmNoShow}
          />
          {noShowRefusal && <Hint align="center">{noShowRefusal.textIn(i18n.language)}</Hint>}
        </Stack>
      )}
      {!whyNotCancel(session) && (
        <Button variant="danger" title={t('cancel.action')} onPress={() => setCancelling(true)} />
      )}
      {cancelling && (
        <ReasonSheet
          title={t('cancel.title')}
          label={t('cancel.reason')}
          confirm={t('cancel.confirm')}
          onConfirm={cancellation.mutateAsync}
          onClose={() => setCancelling(false)}
        >
          <Text>
            {t(`cancel.${session.payment_status}`, {
              amount: formats.money(session.price_minor, session.currency),
            })}
          </Text>
          {session.payment_status === 'paid' && isLateCancellation(session, now) && (
            <Hint>{t('cancel.late')}</Hint>
          )}
        </ReasonSheet>
      )}
    </Stack>
  );
}
