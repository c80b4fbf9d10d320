import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '@api/services/patients';
import { usePrescriptions } from '@api/services/prescriptions';
import { Screen } from '@components/Screen';
import { Empty, Loaded, Page } from '@components/ui';
import { DraftForm } from './DraftForm';
import { startOf } from './starts';

/** Edits the draft `prescriptionId`, or starts one: blank, or from an `origin` of `{renews_id}` or `{replaces_id}`. */
export function PrescriptionEditor({ route: { params } }) {
  const { t } = useTranslation('prescriptions');
  const patient = usePatient(params.patientId);
  const history = usePrescriptions(params.patientId);
  const [start, setStart] = useState(null);

  const found = !start && startOf(params, history.data);
  if (found) setStart(found);

  if (start && patient.data) {
    return (
      <DraftForm
        key={`${start.id} ${start.revision}`}
        start={start}
        patient={patient.data}
        history={history.data}
        onRestart={setStart}
      />
    );
  }
  return (
    <Screen title={t('prescription')}>
      <Page narrow>
        <Loaded query={patient.data ? history : patient}>
          {() => !history.isFetching && <Empty icon="file-remove-outline" title={t('gone')} />}
        </Loaded>
      </Page>
    </Screen>
  );
}
