import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVoiding } from '@api/services/prescriptions';
import { ReasonSheet } from '@components/ReasonSheet';
import { Screen } from '@components/Screen';
import { Button, Card, Fact, Hint, Notice, Page, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { useProvider } from '@store/account';
import { leftToRight } from '#rules/text.js';
import { KeptReasons } from './KeptReasons';
import { PatientStrip } from './PatientStrip';
import { PrescriptionBadge } from './PrescriptionBadge';
import { PrescriptionContent } from './PrescriptionContent';

export function SignedPrescription({ prescription }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const formats = useFormats();
  const provider = useProvider();
  const voiding = useVoiding(prescription.id);
  const [askingReason, setAskingReason] = useState(false);
  const { status, serial, snapshot, signed_at: signedAt } = prescription;

  const openPdf = () =>
    navigation.navigate('Document', {
      path: prescription.void_pdf_path ?? prescription.pdf_path,
      title: serial,
    });

  return (
    <Screen
      title={t('prescription')}
      footer={<Button icon="file-document-outline" title={t('openPdf')} onPress={openPdf} />}
    >
      <PatientStrip patient={snapshot.patient} at={signedAt} />
      <Page narrow>
        {status === 'voided' && (
          <Notice
            tone="danger"
            title={t('void.on', { date: formats.dateTime(prescription.voided_at) })}
            text={prescription.void_reason}
            own
          />
        )}
        <Card title={leftToRight(serial)} action={<PrescriptionBadge status={status} />}>
          <Fact label={t('signedBy')} value={snapshot.prescriber.full_name} own />
          <Fact label={t('signedOn')} value={formats.dateTime(signedAt)} />
          <Hint>{t('readOnly')}</Hint>
        </Card>
        <PrescriptionContent prescription={prescription} />
        <KeptReasons overrides={prescription.overrides} />
        {status === 'signed' && prescription.provider_id === provider.id && (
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
