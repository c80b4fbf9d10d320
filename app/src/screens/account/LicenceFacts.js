import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Fact } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { countryName } from './countries';

/** A licence's details in words, each as Fact's props. */
export function useLicenceFacts(licence) {
  const { t, i18n } = useTranslation('account');
  const formats = useFormats();
  return [
    { label: t('licence.fullName'), value: licence.full_name, own: true },
    { label: t('licence.specialty'), value: t(`common:specialty.${licence.specialty}`) },
    { label: t('licence.number'), value: licence.licence_number, own: true },
    { label: t('licence.country'), value: countryName(licence.licence_country, i18n.language) },
    { label: t('licence.expiry'), value: formats.on(licence.licence_expiry) },
  ];
}

export function LicenceFacts({ licence }) {
  const { t } = useTranslation('account');
  const facts = useLicenceFacts(licence);
  const navigation = useNavigation();
  const openDocument = () =>
    navigation.navigate('Document', { path: licence.licence_doc_path, title: t('licence.document') });

  return (
    <>
      {facts.map(fact => (
        <Fact key={fact.label} {...fact} />
      ))}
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
