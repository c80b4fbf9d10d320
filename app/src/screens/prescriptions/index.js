import { Prescription } from './Prescription';
import { PrescriptionEditor } from './PrescriptionEditor';

export { CurrentMedicines } from './CurrentMedicines';
export { PatientPrescriptions } from './PatientPrescriptions';

export const prescriptionScreens = { Prescription, PrescriptionEditor };
