import { useTranslation } from 'react-i18next';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { ageOn, dateIn, HOUR } from '#rules/time.js';

/** Gives the function that words the line under a patient's name. */
export function useAgeAndSex() {
  const { t } = useTranslation('patients');
  const today = dateIn(useNow(HOUR), useFormats().zone);
  return patient =>
    `${t('common:years', { count: Math.max(0, ageOn(patient.birth_date, today)) })} · ${t(`sex.${patient.sex}`)}`;
}
