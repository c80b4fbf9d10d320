import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { recordScreen } from '@device/crash-reports';
import { hideSplash } from '@device/splash';
import { useDirection } from '@hooks/useDirection';
import { isSignedIn, useAccount } from '@store/account';
import { colors } from '@theme';
import { screensFor } from './screens';

const Screens = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.teal, background: colors.page },
};
// Native headers may not follow a live change of direction, so each screen draws its own.
const OPTIONS = { headerShown: false };
const PAGE_TITLE = { enabled: false };

/** The provider whose screens are shown. A change of status waits until a live call has ended. */
function useShownProvider() {
  const account = useAccount();
  const current = isSignedIn(account) ? account.provider : null;
  const [shown, setShown] = useState(current);
  if (shown !== current && !(account.inCall && current)) setShown(current);
  return current && shown;
}

export function Navigation() {
  const provider = useShownProvider();
  // A new key starts the stack afresh, at the first screen of the new standing.
  const standing = provider ? `${provider.id} ${provider.status}` : 'signed-out';

  return (
    <NavigationContainer
      key={standing}
      theme={THEME}
      direction={useDirection()}
      documentTitle={PAGE_TITLE}
      onReady={hideSplash}
      onStateChange={state => recordScreen(state.routes[state.index].name)}
    >
      <Screens.Navigator screenOptions={OPTIONS}>
        {Object.entries(screensFor(provider)).map(([name, component]) => (
          <Screens.Screen key={name} name={name} component={component} />
        ))}
      </Screens.Navigator>
    </NavigationContainer>
  );
}
