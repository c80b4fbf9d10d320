import { useMemo } from 'react';
import { createFormats } from '@config/formats';
import { useAccount } from '@store/account';
import { usePreferences } from '@store/preferences';

export function useFormats() {
  const language = usePreferences(preferences => preferences.language);
  const zone = useAccount(account => account.provider?.timezone ?? 'UTC');
  return useMemo(() => createFormats(language, zone), [language, zone]);
}
