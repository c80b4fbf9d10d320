export const PatientsTab = () => null;
export const patientScreens = {};
