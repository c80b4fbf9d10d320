export const planScreens = {};
export const PatientPlans = () => null;
