import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton } from '@components/ui';
import { MAX_LENGTHS } from '#rules/prescribing/schemas.js';
import { WarningNotice } from '../WarningNotice';
import { CourseFields } from './CourseFields';
import { DoseFields } from './DoseFields';
import { NameField } from './NameField';
import { PrintedField } from './PrintedField';
import { RouteField } from './RouteField';
import { StepChoice } from './StepChoice';
import { typedFirst } from './typedFirst';
import { useLine } from './useLine';

function Instructions({ index }) {
  const { field } = useLine(index);
  return <PrintedField {...field('instructions')} optional multiline maxLength={MAX_LENGTHS.instructions} />;
}

const InstructionsField = typedFirst({ shows: ['instructions'] }, Instructions);

function Fields({ index, warnings = [], onRemove, onAddStep }) {
  const { t, i18n } = useTranslation('prescriptions');
  const number = index + 1;
  const remove = onRemove && (
    <IconButton
      icon="trash-can-outline"
      label={t('removeMedicine', { number })}
      onPress={() => onRemove(index)}
    />
  );
  const notices = shown =>
    shown.map(({ id, kind, serious, text }) => (
      <WarningNotice key={id} kind={kind} serious={serious} message={text[i18n.language]} />
    ));

  return (
    <Card title={t('medicine', { number })} action={remove}>
      <NameField index={index} />
      {notices(warnings.filter(({ kind }) => kind !== 'dose'))}
      <StepChoice index={index} />
      <DoseFields index={index} />
      <CourseFields index={index} />
      {notices(warnings.filter(({ kind }) => kind === 'dose'))}
      <RouteField index={index} />
      <InstructionsField index={index} />
      {onAddStep && (
        <Button
          compact
          variant="plain"
          icon="stairs-down"
          title={t('taper.add')}
          onPress={() => onAddStep(index)}
        />
      )}
    </Card>
  );
}

/** The open line. Its parts read the form themselves, so a keystroke does not render the card. */
export const MedicineFields = memo(Fields);
