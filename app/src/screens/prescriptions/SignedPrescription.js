import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchFhirFile, fetchPdfPath, useVoiding } from '@api/services/prescriptions';
import { ReasonSheet } from '@components/ReasonSheet';
import { Screen } from '@components/Screen';
import { Button, Card, Columns, Hint, Notice, Page, Text } from '@components/ui';
import { shareFile } from '@device/share';
import { useFormats } from '@hooks/useFormats';
import { useProvider } from '@store/account';
import { mayPrescribe } from '#rules/accounts/licence.js';
import { leftToRight } from '#rules/text.js';
import { CopyButton } from './CopyButton';
import { KeptReasons } from './KeptReasons';
import { PatientStrip } from './PatientStrip';
import { PrescriptionBadge } from './PrescriptionBadge';
import { PrescriptionContent } from './PrescriptionContent';
import { Timeline } from './Timeline';

/** If another device voids the prescription while its PDF is open here, the viewer turns to the void copy. */
function useOnlyVoidCopy({ pdf_path: signedPath, void_pdf_path: voidPath }) {
  const navigation = useNavigation();
  useEffect(() => {
    const viewer = voidPath && navigation.getState().routes.find(({ params }) => params?.path === signedPath);
    if (viewer) navigation.dispatch({ ...CommonActions.setParams({ path: voidPath }), source: viewer.key });
  }, [navigation, signedPath, voidPath]);
}

export function SignedPrescription({ prescription }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const formats = useFormats();
  const provider = useProvider();
  const voiding = useVoiding(prescription.id);
  const [askingReason, setAskingReason] = useState(false);
  useOnlyVoidCopy(prescription);

  const { id, status, serial, snapshot, signed_at: signedAt } = prescription;
  const isVoid = status === 'voided';
  const mayVoid = !isVoid && prescription.provider_id === provider.id;
  const prescribes = mayPrescribe(provider);
  const openPdf = async () =>
    navigation.navigate('Document', { path: await fetchPdfPath(id), title: serial });
  const exportFhir = async () => shareFile(await fetchFhirFile(id), `${serial}-fhir`);

  return (
    <Screen
      title={t('prescription')}
      footer={
        <Button
          icon="file-document-outline"
          title={t(isVoid ? 'openVoidPdf' : 'openPdf')}
          onPress={openPdf}
        />
      }
    >
      <PatientStrip patient={snapshot.patient} at={signedAt} />
      <Page narrow>
        {isVoid && (
          <Notice
            tone="danger"
            title={t('void.on', { date: formats.dateTime(prescription.voided_at) })}
            text={prescription.void_reason}
            own
          />
        )}
        <Card title={leftToRight(serial)} action={<PrescriptionBadge status={status} />}>
          <Timeline prescription={prescription} />
          <Hint>{t('readOnly')}</Hint>
        </Card>
        <PrescriptionContent prescription={prescription} />
        <KeptReasons overrides={prescription.overrides} />
        {prescribes && !isVoid && (
          <Columns>
            {(mayVoid ? ['renew', 'replace'] : ['renew']).map(to => (
              <CopyButton key={to} to={to} prescription={prescription} />
            ))}
          </Columns>
        )}
        <Button variant="tinted" icon="export-variant" title={t('exportFhir')} onPress={exportFhir} />
        {mayVoid && (
          <Button
            variant="danger"
            icon="cancel"
            title={t('void.action')}
            onPress={() => setAskingReason(true)}
          />
        )}
      </Page>
      {askingReason && (
        <ReasonSheet
          title={t('void.title')}
          label={t('void.reason')}
          confirm={t('void.confirm')}
          onConfirm={voiding.mutateAsync}
          onClose={() => setAskingReason(false)}
        >
          <Text>{t('void.body')}</Text>
        </ReasonSheet>
      )}
    </Screen>
  );
}
