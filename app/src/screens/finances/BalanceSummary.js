import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, Fact, Hint, Notice, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { colors } from '@theme';

export function BalanceSummary({ balance }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const formats = useFormats();
  const money = amountMinor => formats.money(amountMinor, balance.currency);
  const overdrawn = balance.available_minor < 0;

  return (
    <Card tone="info" role="group" aria-label={t('balance.title')}>
      <Stack gap="none">
        <Hint>{t('balance.available')}</Hint>
        <Text variant="display" color={overdrawn ? colors.danger : colors.tealDeep}>
          {money(balance.available_minor)}
        </Text>
      </Stack>
      {overdrawn && <Notice tone="warning" text={t('balance.overdrawn')} />}
      <Divider />
      <Stack gap="xs">
        <Fact label={t('balance.pending')} value={money(balance.pending_minor)} />
        <Fact label={t('balance.inTransit')} value={money(balance.in_transit_minor)} />
        {balance.next_release_at && (
          <Stack gap="none">
            <Fact label={t('balance.nextRelease')} value={money(balance.next_release_minor)} />
            <Hint>{formats.dateTime(balance.next_release_at)}</Hint>
          </Stack>
        )}
        <Hint>{t('balance.hold')}</Hint>
      </Stack>
      <Button
        icon="bank-transfer-out"
        title={t('request.title')}
        onPress={() => navigation.navigate('RequestPayout', { currency: balance.currency })}
      />
    </Card>
  );
}
