import { api } from '../client';
import { keyOf, queryClient, useAction, usePages, useRemote, useWholeList } from '../queries';

const CHANGES = ['prescriptions'];
const pathOf = id => `/prescriptions/${id}`;

/** So that the next screen never shows the revision before this one. */
function remember(prescription) {
  queryClient.setQueryData(keyOf(pathOf(prescription.id)), prescription);
  return prescription;
}

export const usePrescriptions = patientId => usePages('/prescriptions', { patient_id: patientId, limit: 10 });

export const useSignedPrescriptions = patientId =>
  useWholeList('/prescriptions', { patient_id: patientId, status: 'signed' });

export const usePrescribingHistory = patientId => useWholeList('/prescriptions', { patient_id: patientId });

/** Never kept between visits, since the patient's allergies and medicines may have changed. */
export function useDraftChecks({ id, revision }, language) {
  const path = `${pathOf(id)}/checks`;
  return useRemote(path, undefined, {
    queryKey: keyOf(path, { revision, language }),
    staleTime: 0,
    gcTime: 0,
  });
}

export const usePrescription = id => useRemote(pathOf(id), undefined, { enabled: Boolean(id) });

/** A draft with no `revision` is new. It starts empty, so that a retry is the same request whatever was typed since. */
async function saveDraft({ id, patientId, revision, content }) {
  if (!revision) await api.post('/prescriptions', { id, patient_id: patientId, diagnosis: '', items: [] });
  return remember(await api.post(pathOf(id), { ...content, revision: revision ?? 1 }));
}

export const useDraftSaving = () => useAction(saveDraft, CHANGES);

export const useDraftDiscarding = id => useAction(() => api.post(`${pathOf(id)}/discard`), CHANGES);

export const useSigning = id =>
  useAction(request => api.post(`${pathOf(id)}/sign`, request).then(remember), CHANGES);

export const useVoiding = id =>
  useAction(request => api.post(`${pathOf(id)}/void`, request).then(remember), CHANGES);
