import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@components/Screen';
import { Segments } from '@components/ui';
import { useProvider } from '@store/account';
import { hasPractice } from '#rules/accounts/licence.js';
import { ReceivedReferrals } from './ReceivedReferrals';
import { TeamDirectory } from './TeamDirectory';

const LISTS = { directory: TeamDirectory, received: ReceivedReferrals };

export function TeamScreen() {
  const { t } = useTranslation('team');
  const provider = useProvider();
  const [shown, setShown] = useState('directory');
  if (!provider) return null;

  const List = LISTS[shown];
  const options = Object.keys(LISTS).map(value => ({ value, label: t(`lists.${value}`) }));
  const listSwitch = hasPractice(provider) ? (
    <Segments label={t('common:places.Team')} options={options} value={shown} onChange={setShown} />
  ) : null;

  return (
    <Screen title={t('common:places.Team')}>
      <List header={listSwitch} provider={provider} />
    </Screen>
  );
}
