import { ReferralForm } from './ReferralForm';
import { TeamScreen } from './TeamScreen';

export const teamScreens = { Team: TeamScreen, Referral: ReferralForm };
