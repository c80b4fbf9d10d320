import { useTranslation } from 'react-i18next';
import { Chips } from '@components/ui';
import { medicineKey } from '#rules/prescribing/courses.js';
import { typedFirst } from './typedFirst';
import { useLine } from './useLine';

/** Two lines of one medicine are either a taper or taken together, and the difference is the daily dose. */
function Step({ index }) {
  const { t } = useTranslation('prescriptions');
  const { line, above, change } = useLine(index);
  const repeatsAbove = above && line.name && medicineKey(line) === medicineKey(above);
  if (!line.follows_previous && !repeatsAbove) return null;

  const options = [
    { value: true, label: t('taper.after', { number: index }) },
    { value: false, label: t('taper.together') },
  ];
  return (
    <Chips
      label={t('taper.start')}
      options={options}
      value={line.follows_previous}
      onChange={follows => change({ follows_previous: follows })}
    />
  );
}

export const StepChoice = typedFirst({ shows: ['follows_previous'], reads: ['name'] }, Step);
