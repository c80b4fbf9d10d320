import { TeamDirectory } from './TeamDirectory';

export const teamScreens = { Team: TeamDirectory };
