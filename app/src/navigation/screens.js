// Which screens exist for whom. The first of each set is where the app lands.
import { licenceScreens, signedOutScreens } from '@screens/account';
import { callScreens } from '@screens/call';
import { chatScreens } from '@screens/chat';
import { documentScreens } from '@screens/documents';
import { financeScreens, FinancesTab } from '@screens/finances';
import { noteScreens } from '@screens/notes';
import { patientScreens, PatientsTab } from '@screens/patients';
import { planScreens } from '@screens/plans';
import { prescriptionScreens } from '@screens/prescriptions';
import { reviewScreens } from '@screens/review';
import { scheduleScreens } from '@screens/schedule';
import { sessionScreens } from '@screens/sessions';
import { settingsScreens } from '@screens/settings';
import { teamScreens } from '@screens/team';
import { hasPractice, isPractising } from '#rules/accounts/licence.js';
import { HomeTabs } from './HomeTabs';
import { tabAsScreen } from './tab-as-screen';

const practiceScreens = {
  ...sessionScreens,
  ...callScreens,
  ...chatScreens,
  ...patientScreens,
  ...noteScreens,
  ...planScreens,
  ...prescriptionScreens,
  ...financeScreens,
  ...teamScreens,
};

const homeScreens = { Home: HomeTabs, ...scheduleScreens };

// A suspended provider has no Home, but still reaches their records and their money.
const suspendedScreens = {
  Patients: tabAsScreen('Patients', PatientsTab),
  Finances: tabAsScreen('Finances', FinancesTab),
};

export function screensFor(provider) {
  if (!provider) return signedOutScreens;
  return {
    ...(isPractising(provider) && homeScreens),
    ...(provider.specialty && licenceScreens),
    ...(provider.is_reviewer && { ...reviewScreens, ...teamScreens }),
    ...(hasPractice(provider) && practiceScreens),
    ...(provider.status === 'suspended' && suspendedScreens),
    ...settingsScreens,
    ...documentScreens,
  };
}
