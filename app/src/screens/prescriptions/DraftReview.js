import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '@api/services/patients';
import { Screen } from '@components/Screen';
import { Button, Loaded, Notice, Page } from '@components/ui';
import { useProvider } from '@store/account';
import { mayPrescribe } from '#rules/accounts/licence.js';
import { DiscardButton } from './DiscardButton';
import { PatientStrip } from './PatientStrip';
import { PrescriptionContent } from './PrescriptionContent';
import { SignSheet } from './SignSheet';

export function DraftReview({ draft }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const prescribes = mayPrescribe(useProvider());
  const patient = usePatient(draft.patient_id);
  const [signing, setSigning] = useState(false);

  const edit = () =>
    navigation.replace('PrescriptionEditor', { patientId: draft.patient_id, prescriptionId: draft.id });
  const actions = prescribes ? (
    <Button compact variant="tinted" icon="pencil-outline" title={t('edit')} onPress={edit} />
  ) : (
    <DiscardButton draftId={draft.id} />
  );
  // Nothing is signed without the allergies in sight.
  const footer = prescribes && (
    <Button
      icon="draw-pen"
      title={t('sign.action')}
      disabled={!patient.data}
      onPress={() => setSigning(true)}
    />
  );

  return (
    <Screen title={t('reviewTitle')} actions={actions} footer={footer}>
      <Loaded query={patient} rows={1}>
        {record => <PatientStrip patient={record} />}
      </Loaded>
      <Page narrow>
        <PrescriptionContent prescription={draft} />
        <Notice tone="warning" text={t('noChecks')} />
      </Page>
      {signing && <SignSheet draft={draft} onClose={() => setSigning(false)} />}
    </Screen>
  );
}
