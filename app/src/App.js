import '@config/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@api/queries';
import { resumeAccount } from '@api/sign-in';
import { Overlays } from '@components/Overlays';
import { directionProps } from '@device/direction';
import { useDirection } from '@hooks/useDirection';
import { AccountServices } from '@navigation/AccountServices';
import { Navigation } from '@navigation/Navigation';
import { isSignedIn, useAccount } from '@store/account';
import { loadPreferences } from '@store/preferences';
import { colors } from '@theme';

export function App() {
  const [restored, setRestored] = useState(false);
  const signedIn = useAccount(isSignedIn);
  const direction = useDirection();

  useEffect(() => {
    Promise.allSettled([loadPreferences(), resumeAccount()]).then(() => setRestored(true));
  }, []);

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar barStyle="dark-content" />
        <View {...directionProps(direction, styles.root)}>
          {restored && <Navigation />}
          {signedIn && <AccountServices />}
          <Overlays />
        </View>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
