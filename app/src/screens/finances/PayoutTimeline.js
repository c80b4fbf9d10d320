import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBankAccounts } from '@api/services/finances';
import { Fact, Hint, Icon, Notice, Row, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { colors, space } from '@theme';
import { ibanText } from './iban-text';

const STEPS = ['requested_at', 'sent_at', 'paid_at', 'failed_at'];
const MARKS = {
  done: { name: 'check-circle', color: colors.teal },
  failed: { name: 'close-circle', color: colors.danger },
  ahead: { name: 'circle-outline', color: colors.fieldBorder },
};

/** What has happened, and for an open payout what is still to come. */
function stepsOf(payout) {
  const open = !payout.paid_at && !payout.failed_at;
  return STEPS.filter(step => payout[step] || (open && step !== 'failed_at'));
}

function Step({ step, at, last }) {
  const { t } = useTranslation('finances');
  const formats = useFormats();
  const reached = step === 'failed_at' ? MARKS.failed : MARKS.done;
  return (
    <Row gap="sm" style={styles.step}>
      <View style={styles.rail}>
        <Icon size={20} {...(at ? reached : MARKS.ahead)} />
        {!last && <View style={styles.line} />}
      </View>
      <Stack
        gap="none"
        grow
        role="group"
        aria-label={t(`payouts.timeline.${step}`)}
        style={!last && styles.words}
      >
        <Text variant="label" color={at ? colors.ink : colors.secondary}>
          {t(`payouts.timeline.${step}`)}
        </Text>
        <Hint>{at ? formats.dateTime(at) : t('payouts.notYet')}</Hint>
      </Stack>
    </Row>
  );
}

/** A bank's reason often opens with an ISO 20022 code, which is put into words. */
function FailureReason({ reason }) {
  const { t, i18n } = useTranslation('finances');
  const key = `finances:payouts.reasons.${/^[A-Z]{2}\d{2}\b/.exec(reason)}`;
  const text = i18n.exists(key) ? `${t(key)} (${reason})` : reason;
  return <Notice tone="warning" title={t('payouts.returned')} text={text} own />;
}

export function PayoutTimeline({ payout }) {
  const { t } = useTranslation('finances');
  const account = useBankAccounts().data?.find(({ id }) => id === payout.bank_account_id);
  const steps = stepsOf(payout);
  return (
    <>
      {account && <Fact label={t('payouts.to')} value={ibanText(account.iban)} />}
      <Stack gap="none">
        {steps.map(step => (
          <Step key={step} step={step} at={payout[step]} last={step === steps.at(-1)} />
        ))}
      </Stack>
      {payout.failure_reason && <FailureReason reason={payout.failure_reason} />}
    </>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.tintBorder },
  words: { paddingBottom: space.sm },
});
