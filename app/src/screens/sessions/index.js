import { SessionScreen } from './SessionScreen';

export { notesParamsOf } from './notes-params';

export const sessionScreens = { Session: SessionScreen };
