import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '@api/services/patients';
import { useDraftChecks } from '@api/services/prescriptions';
import { Screen } from '@components/Screen';
import { Button, Loaded, Notice, Page, Stack } from '@components/ui';
import { useProvider } from '@store/account';
import { mayPrescribe } from '#rules/accounts/licence.js';
import { DiscardButton } from './DiscardButton';
import { DraftChecks } from './DraftChecks';
import { PatientStrip } from './PatientStrip';
import { PrescriptionContent } from './PrescriptionContent';
import { SignSheet } from './SignSheet';
import { useWarningAnswers } from './useWarningAnswers';

export function DraftReview({ draft }) {
  const { t, i18n } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const prescribes = mayPrescribe(useProvider());
  const patient = usePatient(draft.patient_id);
  const checks = useDraftChecks(draft, i18n.language);
  const answers = useWarningAnswers(checks.data?.warnings);
  const [signing, setSigning] = useState(false);

  const edit = () =>
    navigation.replace('PrescriptionEditor', { patientId: draft.patient_id, prescriptionId: draft.id });
  const actions = prescribes ? (
    <Button compact variant="tinted" icon="pencil-outline" title={t('edit')} onPress={edit} />
  ) : (
    <DiscardButton draftId={draft.id} />
  );
  // Nothing is signed without the allergies and the checks in sight.
  const footer = prescribes && (
    <Stack gap="sm">
      {answers.anyMissing && <Notice tone="danger" text={t('checks.answerAll')} />}
      <Button
        icon="draw-pen"
        title={t('sign.action')}
        disabled={!patient.data || !checks.data}
        onPress={() => (answers.isComplete ? setSigning(true) : answers.ask())}
      />
    </Stack>
  );
  const hasWarnings = checks.data?.warnings.length > 0;
  const findings = (
    <Loaded query={checks} rows={1}>
      {found => <DraftChecks checks={found} answers={answers} />}
    </Loaded>
  );

  return (
    <Screen title={t('reviewTitle')} actions={actions} footer={footer}>
      <Loaded query={patient} rows={1}>
        {record => <PatientStrip patient={record} />}
      </Loaded>
      <Page narrow>
        {hasWarnings && findings}
        <PrescriptionContent prescription={draft} />
        {!hasWarnings && findings}
      </Page>
      {signing && <SignSheet draft={draft} overrides={answers.overrides} onClose={() => setSigning(false)} />}
    </Screen>
  );
}
