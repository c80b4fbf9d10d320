import { Prescription } from './Prescription';
import { PrescriptionEditor } from './editor/PrescriptionEditor';

export { CurrentMedicines } from './CurrentMedicines';
export { PatientPrescriptions } from './PatientPrescriptions';

export const prescriptionScreens = { Prescription, PrescriptionEditor };
