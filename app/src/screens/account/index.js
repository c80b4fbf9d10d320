import { LicenceForm } from './LicenceForm';
import { LicenceStatus } from './LicenceStatus';
import { ResetPassword } from './ResetPassword';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';

export { LicenceFacts } from './LicenceFacts';

export const signedOutScreens = { SignIn, SignUp, ResetPassword };
export const licenceScreens = { LicenceStatus, LicenceForm };
