import { NotesScreen } from './NotesScreen';

export { PatientNotes } from './PatientNotes';

export const noteScreens = { Notes: NotesScreen };
