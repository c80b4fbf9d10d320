import { useNavigation } from '@react-navigation/native';
import { FieldArray, FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { SubmitButton, TextField } from '@components/form';
import { Screen } from '@components/Screen';
import { Button, Card, Notice, Page } from '@components/ui';
import { ask, toast } from '@store/overlays';
import { draftChange, MAX_ITEMS, MAX_LENGTHS } from '#rules/prescribing/schemas.js';
import { validate } from '#rules/validation.js';
import { DiscardButton } from './DiscardButton';
import { MedicineFields } from './MedicineFields';
import { PatientStrip } from './PatientStrip';
import { TypingWarnings } from './TypingWarnings';
import { toLine, useDraftForm } from './useDraftForm';

const unfinishedContent = draftChange.omit({ revision: true });

export function DraftForm({ patient, draft }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const { form, restored, overtaken, save, saveCopy, forget } = useDraftForm({
    patientId: patient.id,
    draft,
    onReview: ({ id }) => navigation.replace('Prescription', { prescriptionId: id }),
  });
  const { items } = form.values;

  async function saveAndLeave(store) {
    const { value, refusal } = validate(unfinishedContent, form.values);
    // Submitting an invalid form sends nothing, and shows each error beside its field.
    if (refusal) return form.submitForm();
    await store(value);
    toast(t('draftSaved'));
    navigation.goBack();
  }

  async function dropChanges() {
    await forget();
    navigation.goBack();
  }

  async function removeLine(lines, index) {
    const title = t('removeQuestion', { number: index + 1 });
    const isBlank = !Object.values(items[index]).some(Boolean);
    if (isBlank || (await ask({ title, confirm: t('common:remove'), danger: true }))) lines.remove(index);
  }

  const renderLines = lines => (
    <>
      {items.map((item, index) => (
        <MedicineFields
          key={index}
          index={index}
          onRemove={items.length > 1 && (() => removeLine(lines, index))}
        />
      ))}
      {items.length < MAX_ITEMS && (
        <Button variant="tinted" icon="plus" title={t('addMedicine')} onPress={() => lines.push(toLine())} />
      )}
    </>
  );

  const footer = overtaken ? (
    <>
      <Notice tone="warning" text={t('overtaken')} />
      <Button title={t('saveCopy')} onPress={() => saveAndLeave(saveCopy)} />
      <Button variant="danger" title={t('dropChanges')} onPress={dropChanges} />
    </>
  ) : (
    <SubmitButton title={t('review')} />
  );
  const actions = (
    <>
      {!overtaken && (
        <Button compact variant="tinted" title={t('saveDraft')} onPress={() => saveAndLeave(save)} />
      )}
      {(draft || restored) && <DiscardButton draftId={draft?.id} onDiscarded={forget} />}
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen title={t(draft ? 'status.draft' : 'new')} actions={actions} footer={footer}>
        <PatientStrip patient={patient} />
        <Page narrow>
          {restored && <Notice icon="history" text={t('restored')} />}
          <Card>
            <TextField
              name="diagnosis"
              label={t('fields.diagnosis')}
              multiline
              maxLength={MAX_LENGTHS.diagnosis}
            />
          </Card>
          <FieldArray name="items">{renderLines}</FieldArray>
          <TypingWarnings patient={patient} />
        </Page>
      </Screen>
    </FormikProvider>
  );
}
