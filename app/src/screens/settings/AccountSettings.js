import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@components/Screen';
import { Card, Chips, ListRow, Page } from '@components/ui';
import { useLanguageSwitch } from '@hooks/useLanguageSwitch';
import { WaysOut } from '@screens/account';
import { useProvider } from '@store/account';
import { hasPractice, isPractising } from '#rules/accounts/licence.js';
import { PasswordSheet } from './PasswordSheet';
import { ProfileCard } from './ProfileCard';
import { ReminderSetting } from './ReminderSetting';

// Each is named in itself, so that it can be found from the other.
const LANGUAGE_NAMES = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
];

export function AccountSettings({ navigation }) {
  const { t, i18n } = useTranslation('settings');
  const provider = useProvider();
  const switchLanguage = useLanguageSwitch();
  const [changingPassword, setChangingPassword] = useState(false);
  if (!provider) return null;

  return (
    <Screen title={t('common:places.Settings')}>
      <Page>
        <ProfileCard provider={provider} />
        <Card title={t('language')}>
          <Chips
            label={t('language')}
            options={LANGUAGE_NAMES}
            value={i18n.language}
            onChange={switchLanguage}
          />
        </Card>
        {isPractising(provider) && <ReminderSetting />}
        <Card>
          {hasPractice(provider) && (
            <ListRow
              icon="bank-outline"
              title={t('bankAccount')}
              onPress={() => navigation.navigate('BankAccount')}
            />
          )}
          <ListRow
            icon="lock-outline"
            title={t('changePassword')}
            onPress={() => setChangingPassword(true)}
          />
        </Card>
        <WaysOut provider={provider} />
      </Page>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Screen>
  );
}
