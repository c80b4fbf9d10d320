import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { useUnsent } from '@api/services/prescription-drafts';
import { Screen } from '@components/Screen';
import { Hint, Page } from '@components/ui';
import { DiscardButton } from '../DiscardButton';
import { OriginNotice } from '../OriginNotice';
import { PatientStrip } from '../PatientStrip';
import { TakenNow } from '../TakenNow';
import { DiagnosisCard } from './DiagnosisCard';
import { DraftFooter } from './DraftFooter';
import { MedicineList } from './MedicineList';
import { originalIdOf } from './starts';
import { useDraftForm } from './useDraftForm';
import { useSavedRevision } from './useSavedRevision';

/** Apart from the screen, so that a keystroke renders only what reads the form. */
const DraftValues = ({ base, initialValues, children }) => (
  <FormikProvider value={useDraftForm(base, initialValues)}>{children}</FormikProvider>
);

function Discard({ base }) {
  const hasUnsent = useUnsent(base.id, Boolean);
  const overtaken = useUnsent(base.id, draft => draft?.overtaken);
  return (hasUnsent || Boolean(base.revision)) && !overtaken && <DiscardButton draft={base} />;
}

function titleKeyOf({ origin, revision }) {
  if (origin?.renews_id) return 'renew.title';
  if (origin?.replaces_id) return 'replace.title';
  return revision ? 'status.draft' : 'new';
}

export function DraftForm({ start, patient, history, onRestart }) {
  const { t } = useTranslation('prescriptions');
  const { id, patientId, origin } = start;
  const base = { id, patientId, origin, revision: useSavedRevision(start, history, onRestart) };
  const original = history?.find(earlier => earlier.id === originalIdOf(origin));

  return (
    <DraftValues base={base} initialValues={start.values}>
      <Screen
        title={t(titleKeyOf(start))}
        actions={<Discard base={base} />}
        footer={<DraftFooter base={base} onRestart={onRestart} />}
      >
        <PatientStrip patient={patient}>
          <TakenNow patientId={patientId} />
        </PatientStrip>
        <Page narrow>
          {original && <OriginNotice serial={original.serial} replaces={Boolean(origin.replaces_id)} />}
          <DiagnosisCard history={history} />
          <MedicineList patient={patient} history={history} origin={origin} />
          <Hint>{t('checks.unreviewed')}</Hint>
        </Page>
      </Screen>
    </DraftValues>
  );
}
