import { useTranslation } from 'react-i18next';
import { usePrescription } from '@api/services/prescriptions';
import { Screen } from '@components/Screen';
import { Loaded, Page } from '@components/ui';
import { DraftReview } from './DraftReview';
import { SignedPrescription } from './SignedPrescription';

/** A draft is shown for review. Once signed, the same screen turns read-only. */
export function Prescription({ route }) {
  const { t } = useTranslation('prescriptions');
  const query = usePrescription(route.params.prescriptionId);

  if (query.data?.status === 'draft') return <DraftReview draft={query.data} />;
  if (query.data) return <SignedPrescription prescription={query.data} />;
  return (
    <Screen title={t('prescription')}>
      <Page narrow>
        <Loaded query={query} />
      </Page>
    </Screen>
  );
}
