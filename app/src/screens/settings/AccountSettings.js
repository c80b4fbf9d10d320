import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@api/sign-in';
import { Screen } from '@components/Screen';
import { Avatar, Button, Card, Chips, Fact, Hint, ListRow, Page } from '@components/ui';
import { useLanguageSwitch } from '@hooks/useLanguageSwitch';
import { useProvider } from '@store/account';
import { ask } from '@store/overlays';
import { hasPractice } from '#rules/accounts/licence.js';
import { PasswordSheet } from './PasswordSheet';
import { TimeZoneRow } from './TimeZoneRow';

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

  async function confirmSignOut() {
    const question = {
      title: t('signOutTitle'),
      body: t('signOutBody'),
      confirm: t('signOut'),
      danger: true,
    };
    if (await ask(question)) await signOut();
  }

  return (
    <Screen title={t('common:places.Settings')}>
      <Page>
        <Card>
          <ListRow
            own
            leading={<Avatar name={provider.full_name} size={56} />}
            title={provider.full_name}
            subtitle={provider.specialty ? t(`common:specialty.${provider.specialty}`) : t('reviewer')}
          />
          <Fact own label={t('email')} value={provider.email} />
          {provider.specialty && (
            <>
              <Fact own label={t('licenceNumber')} value={provider.licence_number} />
              <Hint>{t('changedByReview')}</Hint>
              <ListRow
                icon="card-account-details-outline"
                title={t('common:places.LicenceStatus')}
                onPress={() => navigation.navigate('LicenceStatus')}
              />
            </>
          )}
        </Card>
        <Card title={t('language')}>
          <Chips
            label={t('language')}
            options={LANGUAGE_NAMES}
            value={i18n.language}
            onChange={switchLanguage}
          />
        </Card>
        <Card>
          <TimeZoneRow />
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
        <Button variant="danger" icon="logout" title={t('signOut')} onPress={confirmSignOut} />
      </Page>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Screen>
  );
}
