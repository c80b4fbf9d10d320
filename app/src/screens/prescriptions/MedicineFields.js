import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PickerField, TextField } from '@components/form';
import { Card, IconButton, Row } from '@components/ui';
import { MAX_LENGTHS } from '#rules/prescribing/schemas.js';
import { FORMS, FREQUENCIES } from '#rules/prescribing/vocabulary.js';
import { NameSuggestions } from './NameSuggestions';

export function MedicineFields({ index, onRemove }) {
  const { t, i18n } = useTranslation('prescriptions');
  const number = index + 1;
  const field = name => ({ name: `items.${index}.${name}`, label: t(`fields.${name}`) });
  const optionsOf = codes =>
    Object.entries(codes).map(([value, words]) => ({ value, label: words[i18n.language] }));
  const remove = onRemove && (
    <IconButton icon="trash-can-outline" label={t('removeMedicine', { number })} onPress={onRemove} />
  );

  return (
    <Card title={t('medicine', { number })} action={remove}>
      <TextField {...field('name')} autoCorrect={false} maxLength={MAX_LENGTHS.name} />
      <NameSuggestions name={field('name').name} />
      <Row style={styles.pair}>
        <TextField
          {...field('dose')}
          grow
          ltr
          hint={t('doseHint')}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_LENGTHS.dose}
        />
        <PickerField {...field('form')} grow options={optionsOf(FORMS)} />
      </Row>
      <PickerField {...field('frequency')} options={optionsOf(FREQUENCIES)} />
      <Row style={styles.pair}>
        <TextField {...field('duration_days')} grow ltr inputMode="numeric" />
        <TextField {...field('quantity')} grow ltr inputMode="numeric" />
      </Row>
      <TextField {...field('instructions')} optional multiline maxLength={MAX_LENGTHS.instructions} />
    </Card>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
