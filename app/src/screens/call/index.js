import { CallScreen } from './CallScreen';

export const callScreens = { Call: CallScreen };
