import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, FileField, PickerField, TextField } from '@components/form';
import { SPECIALTIES } from '#rules/accounts/licence.js';
import { countryOptions } from './countries';

export const licenceValues = (details = {}) => ({
  full_name: details.full_name ?? '',
  specialty: details.specialty ?? '',
  licence_number: details.licence_number ?? '',
  licence_country: details.licence_country ?? '',
  licence_expiry: details.licence_expiry ?? '',
  licence_doc_path: details.licence_doc_path ?? '',
});

/** Everything that a reviewer checks. */
export function LicenceFields() {
  const { t, i18n } = useTranslation('account');
  const countries = useMemo(() => countryOptions(i18n.language), [i18n.language]);
  const specialties = SPECIALTIES.map(value => ({ value, label: t(`common:specialty.${value}`) }));

  return (
    <>
      <TextField
        name="full_name"
        label={t('licence.fullName')}
        hint={t('licence.fullNameHint')}
        autoComplete="name"
      />
      <ChoiceField name="specialty" label={t('licence.specialty')} options={specialties} />
      <TextField
        name="licence_number"
        label={t('licence.number')}
        ltr
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PickerField name="licence_country" label={t('licence.country')} options={countries} />
      <DateField name="licence_expiry" label={t('licence.expiry')} />
      <FileField name="licence_doc_path" label={t('licence.document')} purpose="licence" />
    </>
  );
}
