import { useTranslation } from 'react-i18next';
import { useReceivedReferrals } from '@api/services/team';
import { Avatar, Card, Divider, Hint, ListPage, ListRow, Row, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { isolated } from '#rules/text.js';

export function ReceivedReferrals({ header }) {
  const { t } = useTranslation('team');
  const formats = useFormats();
  const referrals = useReceivedReferrals();

  return (
    <ListPage
      query={referrals}
      header={
        <Stack>
          {header}
          {referrals.data?.length > 0 && <Hint>{t('received.hint')}</Hint>}
        </Stack>
      }
      empty={{ icon: 'inbox-arrow-down-outline', title: t('received.empty'), hint: t('received.emptyHint') }}
      renderItem={referral => (
        <Card>
          <ListRow
            own
            leading={<Avatar name={referral.patient_name} />}
            title={referral.patient_name}
            subtitle={t('common:years', { count: referral.patient_age })}
          />
          <Text own>{referral.note}</Text>
          <Divider />
          <Row spread wrap gap="xs">
            <Hint>{t('received.from', { name: isolated(referral.from_provider_name) })}</Hint>
            <Hint>{formats.date(referral.created_at)}</Hint>
          </Row>
        </Card>
      )}
    />
  );
}
