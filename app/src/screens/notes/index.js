import { NotesScreen } from './NotesScreen';

export { FailedNoteBanner } from './FailedNoteBanner';
export { PatientNotes } from './PatientNotes';

export const noteScreens = { Notes: NotesScreen };
