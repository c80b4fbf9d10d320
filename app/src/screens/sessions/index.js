import { SessionScreen } from './SessionScreen';

export const sessionScreens = { Session: SessionScreen };
