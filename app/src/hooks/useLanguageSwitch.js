import { useProfileChange } from '@api/services/account';
import { isSignedIn, useAccount } from '@store/account';
import { usePreferences } from '@store/preferences';

/** Switches the app at once. The server hears of it only for the sake of its mail. */
export function useLanguageSwitch() {
  const profileChange = useProfileChange();
  return language => {
    usePreferences.setState({ language });
    if (isSignedIn(useAccount.getState())) profileChange.mutate({ language });
  };
}
