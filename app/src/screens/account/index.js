import { LicenceForm } from './LicenceForm';
import { LicenceStatus } from './LicenceStatus';
import { ResetPassword } from './ResetPassword';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';

export { countryKeywords } from './countries';
export { LicenceFacts, useLicenceFacts } from './LicenceFacts';
export { WaysOut } from './WaysOut';

export const signedOutScreens = { SignIn, SignUp, ResetPassword };
export const licenceScreens = { LicenceStatus, LicenceForm };
