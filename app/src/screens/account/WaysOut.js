import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasUnsentWork } from '@api/outbox';
import { signOut } from '@api/sign-in';
import { Button, Stack } from '@components/ui';
import { ask } from '@store/overlays';
import { hasPractice } from '#rules/accounts/licence.js';

/** Sign out, and Request data deletion. */
export function WaysOut({ provider }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  async function leave() {
    const wording = hasUnsentWork()
      ? { title: t('unsentTitle'), body: t('unsentBody'), danger: true }
      : { title: t('signOutTitle'), body: t('signOutBody') };
    // Signing out wipes the device, which holds nothing of someone without a practice.
    if (!hasPractice(provider) || (await ask({ ...wording, confirm: t('signOut') }))) await signOut();
  }

  return (
    <Stack>
      <Button variant="outlined" icon="logout" title={t('signOut')} onPress={leave} />
      <Button
        variant="danger"
        icon="delete-outline"
        title={t('deletion.title')}
        onPress={() => navigation.navigate('DataDeletion')}
      />
    </Stack>
  );
}
