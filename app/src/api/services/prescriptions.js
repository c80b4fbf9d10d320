import { api } from '../client';
import { keyOf, queryClient, useAction, useRemote, useWholeList } from '../queries';

const CHANGES = ['prescriptions'];
const pathOf = id => `/prescriptions/${id}`;

/** So that the next screen never shows the revision before this one. */
export function remember(prescription) {
  queryClient.setQueryData(keyOf(pathOf(prescription.id)), prescription);
  queryClient.setQueriesData(
    { queryKey: keyOf('/prescriptions', { patient_id: prescription.patient_id }) },
    list => {
      if (!list) return list;
      const isListed = list.some(({ id }) => id === prescription.id);
      return isListed
        ? list.map(one => (one.id === prescription.id ? prescription : one))
        : [prescription, ...list];
    },
  );
  return prescription;
}

/** All that was signed for a patient by anyone, and the provider's own drafts, newest first. */
export const usePrescriptions = patientId => useWholeList('/prescriptions', { patient_id: patientId });

export const usePrescription = id => useRemote(pathOf(id));

export const useRecentPrescribing = () => useRemote(pathOf('recent'));

/** Never kept between visits, since the patient's allergies and medicines may have changed. */
export function useDraftChecks({ id, revision }, language) {
  const path = `${pathOf(id)}/checks`;
  return useRemote(path, undefined, {
    queryKey: keyOf(path, { revision, language }),
    staleTime: 0,
    gcTime: 0,
  });
}

export const useSigning = id =>
  useAction(request => api.post(`${pathOf(id)}/sign`, request).then(remember), CHANGES);

export const useVoiding = id =>
  useAction(request => api.post(`${pathOf(id)}/void`, request).then(remember), CHANGES);

/** Asks the server, since the prescription may have been voided on another device. */
export async function fetchPdfPath(id) {
  const prescription = remember(await api.get(pathOf(id)));
  return prescription.void_pdf_path ?? prescription.pdf_path;
}

// btoa takes Latin-1 only, and JSON can spell any other character in ASCII.
const inAscii = json =>
  json.replace(/[^ -~]/g, character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);

export async function fetchFhirFile(id) {
  const bundle = await api.get(`${pathOf(id)}/fhir`);
  return { type: 'application/json', extension: 'json', base64: btoa(inAscii(JSON.stringify(bundle))) };
}
