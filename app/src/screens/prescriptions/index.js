export const prescriptionScreens = {};
export const PatientPrescriptions = () => null;
export const CurrentMedicines = () => null;
