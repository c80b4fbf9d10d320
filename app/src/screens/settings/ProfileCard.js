import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Divider, Fact, ListRow } from '@components/ui';
import { isPractising } from '#rules/accounts/licence.js';
import { TimeZoneRow } from './TimeZoneRow';

export function ProfileCard({ provider }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const licensed = provider.specialty !== null;

  return (
    <Card>
      <ListRow
        own
        leading={<Avatar name={provider.full_name} size={56} />}
        title={provider.full_name}
        subtitle={licensed ? t(`common:specialty.${provider.specialty}`) : t('reviewer')}
      />
      <Fact own label={t('email')} value={provider.email} />
      {licensed && <Fact own label={t('licenceNumber')} value={provider.licence_number} />}
      <Divider />
      {licensed && (
        <ListRow
          icon="card-account-details-outline"
          title={t('reviewedDetails')}
          subtitle={t(provider.submission?.status === 'pending' ? 'waitingForReview' : 'changedByReview')}
          onPress={() => navigation.navigate('LicenceForm', { editing: isPractising(provider) })}
        />
      )}
      <TimeZoneRow />
    </Card>
  );
}
