import { useTranslation } from 'react-i18next';
import { Screen } from '@components/Screen';

export const tabAsScreen = (name, Tab) =>
  function TabScreen(props) {
    const { t } = useTranslation();
    return (
      <Screen title={t(`tabs.${name}`)}>
        <Tab {...props} />
      </Screen>
    );
  };
