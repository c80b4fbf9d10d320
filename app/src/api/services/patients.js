import { keepPreviousData } from '@tanstack/react-query';
import { usePages, useRemote } from '../queries';

export const usePatients = search =>
  usePages('/patients', { q: search }, { placeholderData: keepPreviousData });

export const usePatient = patientId =>
  useRemote(`/patients/${patientId}`, undefined, { enabled: Boolean(patientId) });
