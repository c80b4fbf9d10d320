import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrescription } from '@api/services/prescriptions';
import { Screen } from '@components/Screen';
import { Loaded, Page } from '@components/ui';
import { DraftReview } from './DraftReview';
import { SignedPrescription } from './SignedPrescription';
import { dropReasons } from './useWarningAnswers';

/** A draft is shown for review. Once signed, the same screen turns read-only. */
export function Prescription({ route }) {
  const { t } = useTranslation('prescriptions');
  const { prescriptionId } = route.params;
  const query = usePrescription(prescriptionId);
  const isSigned = Boolean(query.data?.serial);
  useEffect(() => {
    if (isSigned) dropReasons(prescriptionId);
  }, [isSigned, prescriptionId]);

  if (isSigned) return <SignedPrescription prescription={query.data} />;
  if (query.data) return <DraftReview draft={query.data} />;
  return (
    <Screen title={t('prescription')}>
      <Page narrow>
        <Loaded query={query} />
      </Page>
    </Screen>
  );
}
