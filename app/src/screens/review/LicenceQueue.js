import { useTranslation } from 'react-i18next';
import { useLicenceQueue } from '@api/services/review';
import { LanguageButton } from '@components/LanguageButton';
import { PlacesMenu } from '@components/PlacesMenu';
import { Screen } from '@components/Screen';
import { Avatar, Badge, Card, ListPage, ListRow, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { BankAccountQueue } from '@screens/finances';
import { hasPractice } from '#rules/accounts/licence.js';

export function LicenceQueue({ navigation }) {
  const { t } = useTranslation('review');
  const formats = useFormats();
  const queue = useLicenceQueue();

  const renderLicence = licence => (
    <Card>
      <ListRow
        leading={<Avatar name={licence.full_name} />}
        title={licence.full_name}
        subtitle={`${t(`common:specialty.${licence.specialty}`)} · ${formats.date(licence.submitted_at)}`}
        trailing={hasPractice(licence) && <Badge tone="info" text={t('renewal')} />}
        own
        onPress={() => navigation.navigate('LicenceReview', { licence })}
      />
    </Card>
  );
  const actions = (
    <>
      <LanguageButton />
      <PlacesMenu on="LicenceQueue" />
    </>
  );

  return (
    <Screen title={t('common:places.LicenceQueue')} actions={actions}>
      <ListPage
        query={queue}
        header={
          <Stack gap="xl">
            <BankAccountQueue />
            <Text variant="heading" role="heading">
              {t('licences')}
            </Text>
          </Stack>
        }
        empty={{ icon: 'clipboard-check-outline', title: t('empty.title'), hint: t('empty.hint') }}
        renderItem={renderLicence}
      />
    </Screen>
  );
}
