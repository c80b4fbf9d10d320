import { PatientRecord } from './PatientRecord';

export { PatientsTab } from './PatientsTab';
export const patientScreens = { Patient: PatientRecord };
