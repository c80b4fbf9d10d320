import '@config/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@api/queries';
import { watchReachability } from '@api/reachability';
import { resumeAccount } from '@api/sign-in';
import { CrashBoundary } from '@components/CrashBoundary';
import { Overlays } from '@components/Overlays';
import { ActivityArea } from '@device/ActivityArea';
import { directionProps } from '@device/direction';
import { useDirection } from '@hooks/useDirection';
import { AccountServices } from '@navigation/AccountServices';
import { Navigation } from '@navigation/Navigation';
import { LockScreen } from '@screens/lock';
import { isSignedIn, useAccount } from '@store/account';
import { noteActivity, useLocked } from '@store/lock';
import { loadPreferences } from '@store/preferences';
import { saveOnLeaving } from '@store/private-stores';
import { colors } from '@theme';

export function App() {
  const [restored, setRestored] = useState(false);
  const signedIn = useAccount(isSignedIn);
  const locked = useLocked();
  const direction = useDirection();

  useEffect(watchReachability, []);
  useEffect(saveOnLeaving, []);
  useEffect(() => {
    Promise.allSettled([loadPreferences(), resumeAccount()]).then(() => setRestored(true));
  }, []);

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar barStyle="dark-content" />
        <ActivityArea onActivity={noteActivity} {...directionProps(direction, styles.root)}>
          <CrashBoundary>
            {/* The screens stay mounted under the lock, and so keep what was typed. */}
            <View aria-hidden={locked} style={[styles.root, locked && styles.concealed]}>
              {restored && <Navigation />}
            </View>
            {signedIn && <AccountServices />}
            {locked ? <LockScreen /> : <Overlays />}
          </CrashBoundary>
        </ActivityArea>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
  concealed: { opacity: 0, pointerEvents: 'none' },
});
