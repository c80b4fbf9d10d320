import { useTranslation } from 'react-i18next';
import { usePatient } from '@api/services/patients';
import { usePrescription } from '@api/services/prescriptions';
import { Screen } from '@components/Screen';
import { Loaded, Page } from '@components/ui';
import { DraftForm } from './DraftForm';

/** Edits the draft `prescriptionId`, or with none starts a new one. */
export function PrescriptionEditor({ route }) {
  const { t } = useTranslation('prescriptions');
  const { patientId, prescriptionId } = route.params;
  const patient = usePatient(patientId);
  const draft = usePrescription(prescriptionId);
  const awaited = (prescriptionId ? [patient, draft] : [patient]).find(query => !query.data);

  if (!awaited) return <DraftForm patient={patient.data} draft={draft.data} />;
  return (
    <Screen title={t('prescription')}>
      <Page narrow>
        <Loaded query={awaited} />
      </Page>
    </Screen>
  );
}
