import { api } from '../client';
import { useAction, useWholeList } from '../queries';

export const usePlans = patientId => useWholeList('/treatment-plans', { patient_id: patientId });

export const usePlanSaving = () => useAction(plan => api.post('/treatment-plans', plan), ['treatment-plans']);
