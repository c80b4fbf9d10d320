import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProvider } from '@store/account';
import { hasPractice } from '#rules/accounts/licence.js';
import { IconButton, ListRow, Sheet } from './ui';

const PLACES = [
  {
    screen: 'Team',
    icon: 'account-group-outline',
    offeredTo: provider => hasPractice(provider) || provider.is_reviewer,
  },
  { screen: 'LicenceQueue', icon: 'clipboard-check-outline', offeredTo: provider => provider.is_reviewer },
  {
    screen: 'LicenceStatus',
    icon: 'card-account-details-outline',
    offeredTo: provider => provider.specialty !== null,
  },
  { screen: 'Settings', icon: 'cog-outline', offeredTo: () => true },
];

/** The header's menu. It leaves out the screen that it is `on`. */
export function PlacesMenu({ on }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const provider = useProvider();
  const [open, setOpen] = useState(false);

  function go(screen) {
    setOpen(false);
    navigation.navigate(screen);
  }

  return (
    <>
      <IconButton icon="menu" label={t('menu')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('menu')} onClose={() => setOpen(false)}>
          {PLACES.filter(place => place.screen !== on && place.offeredTo(provider)).map(
            ({ screen, icon }) => (
              <ListRow key={screen} icon={icon} title={t(`places.${screen}`)} onPress={() => go(screen)} />
            ),
          )}
        </Sheet>
      )}
    </>
  );
}
