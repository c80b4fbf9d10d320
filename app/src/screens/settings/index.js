import { AccountSettings } from './AccountSettings';
import { DataDeletion } from './DataDeletion';

export const settingsScreens = { Settings: AccountSettings, DataDeletion };
