import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '@api/services/patients';
import { useDraftChecks } from '@api/services/prescriptions';
import { Screen } from '@components/Screen';
import { Button, IconButton, Loaded, Notice, Page, Stack } from '@components/ui';
import { useProvider } from '@store/account';
import { useOnline } from '@store/connection';
import { mayPrescribe } from '#rules/accounts/licence.js';
import { DiscardButton } from './DiscardButton';
import { DraftCoverage, DraftWarnings } from './DraftChecks';
import { OriginNotice } from './OriginNotice';
import { PatientStrip } from './PatientStrip';
import { PrescriptionContent } from './PrescriptionContent';
import { SignSheet } from './SignSheet';
import { TakenNow } from './TakenNow';
import { useWarningAnswers } from './useWarningAnswers';

export function DraftReview({ draft }) {
  const { t, i18n } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const prescribes = mayPrescribe(useProvider());
  const online = useOnline();
  const patient = usePatient(draft.patient_id);
  const checks = useDraftChecks(draft, i18n.language);
  const warnings = checks.data?.warnings ?? [];
  const answers = useWarningAnswers(draft.id, warnings);
  const [signing, setSigning] = useState(false);

  const edit = () =>
    navigation.replace('PrescriptionEditor', { patientId: draft.patient_id, prescriptionId: draft.id });
  const actions = prescribes ? (
    <IconButton variant="tinted" icon="pencil-outline" label={t('edit')} onPress={edit} />
  ) : (
    <DiscardButton draft={draft} />
  );
  // Nothing is signed without the allergies and the checks in sight.
  const footer = prescribes && (
    <Stack gap="sm">
      {!online && <Notice tone="warning" icon="wifi-off" text={t('sign.offline')} />}
      {answers.anyMissing && <Notice tone="danger" text={t('checks.answerAll')} />}
      <Button
        icon="draw-pen"
        title={t('sign.action')}
        disabled={!online || !patient.data || !checks.data}
        onPress={() => (answers.isComplete ? setSigning(true) : answers.ask())}
      />
    </Stack>
  );

  return (
    <Screen title={t('reviewTitle')} actions={actions} footer={footer}>
      <Loaded query={patient} rows={1}>
        {record => (
          <PatientStrip patient={record}>
            <TakenNow patientId={record.id} />
          </PatientStrip>
        )}
      </Loaded>
      <Page narrow>
        {draft.original_serial && (
          <OriginNotice serial={draft.original_serial} replaces={Boolean(draft.replaces_id)} />
        )}
        {warnings.length > 0 && <DraftWarnings warnings={warnings} answers={answers} />}
        <PrescriptionContent prescription={draft} />
        <Loaded query={checks} rows={1}>
          {found => <DraftCoverage checks={found} />}
        </Loaded>
      </Page>
      {signing && <SignSheet draft={draft} overrides={answers.overrides} onClose={() => setSigning(false)} />}
    </Screen>
  );
}
