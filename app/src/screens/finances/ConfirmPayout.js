import { useTranslation } from 'react-i18next';
import { toFailure } from '@api/failure';
import { useRequestPayout } from '@api/services/finances';
import { Button, Fact, Hint, Notice, Sheet, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { useOnline } from '@store/connection';
import { toast } from '@store/overlays';
import { colors } from '@theme';
import { ibanText } from './iban-text';

/** `request` cannot change here, so a retry after a lost reply is the same payout. */
export function ConfirmPayout({ request, account, onDone, onClose }) {
  const { t } = useTranslation('finances');
  const online = useOnline();
  const amount = useFormats().money(request.amount_minor, request.currency);
  const sending = useRequestPayout();
  const failure = sending.error && toFailure(sending.error);

  function onSuccess() {
    toast(t('request.done', { amount }));
    onDone();
  }

  function explain() {
    if (failure.isTemporary) return t('request.unconfirmed');
    return failure.code === 'id_reused' ? t('request.alreadySent') : failure.message;
  }

  const footer = (
    <>
      {failure && <Notice tone="danger" text={explain()} />}
      {!online && <Notice tone="warning" text={t('request.offline')} />}
      <Button
        title={failure?.isTemporary ? t('common:retry') : t('request.confirm')}
        busy={sending.isPending}
        disabled={!online}
        onPress={() => sending.mutate(request, { onSuccess })}
      />
      {/* Last, so that a double tap on the button under this sheet does not confirm. */}
      <Button variant="plain" title={t('common:cancel')} disabled={sending.isPending} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('request.confirmTitle')} footer={footer} onClose={() => sending.isPending || onClose()}>
      <Text variant="display" color={colors.tealDeep}>
        {amount}
      </Text>
      <Fact label={t('payouts.to')} value={ibanText(account.iban)} />
      <Fact label={t('bank.holder')} value={account.holder_name} own />
      <Hint>{t('request.next')}</Hint>
    </Sheet>
  );
}
