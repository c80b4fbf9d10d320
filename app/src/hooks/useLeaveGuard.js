import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '@store/overlays';

/** Asks before unsaved text is left behind. Gives the function that lifts the guard, for after a save. */
export function useLeaveGuard(hasUnsavedText) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lifted = useRef(false);

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const question = {
      title: t('leave.title'),
      body: t('leave.body'),
      confirm: t('leave.confirm'),
      decline: t('leave.stay'),
      danger: true,
    };
    if (lifted.current || (await ask(question))) navigation.dispatch(data.action);
  });
  return () => (lifted.current = true);
}
