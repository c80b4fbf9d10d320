import { directionOf } from '@config/i18n';
import { usePreferences } from '@store/preferences';

export const useDirection = () => usePreferences(({ language }) => directionOf(language));
