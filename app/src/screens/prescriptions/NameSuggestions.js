import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { Chip, Row } from '@components/ui';
import { drugsNamedIn, searchFormulary } from '#rules/prescribing/formulary.js';

/** Offers formulary names until the field holds one. Free text is always allowed. */
export function NameSuggestions({ name }) {
  const { t, i18n } = useTranslation('prescriptions');
  const [{ value }, , { setValue }] = useField(name);
  const drugs = drugsNamedIn(value).length > 0 ? [] : searchFormulary(value);
  if (drugs.length === 0) return null;

  const titleOf = drug => (i18n.language === 'ar' ? `${drug.name.ar} · ${drug.tallMan}` : drug.tallMan);
  return (
    <Row wrap gap="sm" role="group" aria-label={t('suggestions')}>
      {drugs.map(drug => (
        <Chip key={drug.id} title={titleOf(drug)} onPress={() => setValue(drug.name.en)} />
      ))}
    </Row>
  );
}
