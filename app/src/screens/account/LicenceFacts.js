import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Fact } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { countryName } from './countries';

export function LicenceFacts({ licence }) {
  const { t, i18n } = useTranslation('account');
  const formats = useFormats();
  const navigation = useNavigation();
  const openDocument = () =>
    navigation.navigate('Document', { path: licence.licence_doc_path, title: t('licence.document') });

  return (
    <>
      <Fact label={t('licence.fullName')} value={licence.full_name} own />
      <Fact label={t('licence.specialty')} value={t(`common:specialty.${licence.specialty}`)} />
      <Fact label={t('licence.number')} value={licence.licence_number} own />
      <Fact label={t('licence.country')} value={countryName(licence.licence_country, i18n.language)} />
      <Fact label={t('licence.expiry')} value={formats.on(licence.licence_expiry)} />
      <Button
        compact
        variant="tinted"
        icon="file-document-outline"
        title={t('licence.open')}
        onPress={openDocument}
      />
    </>
  );
}
