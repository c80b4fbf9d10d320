import { AccountSettings } from './AccountSettings';

export const settingsScreens = { Settings: AccountSettings };
