export const noteScreens = {};
export const PatientNotes = () => null;
