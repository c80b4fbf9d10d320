import { SignIn } from './SignIn';

export const signedOutScreens = { SignIn };
export const licenceScreens = {};
