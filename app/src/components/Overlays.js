import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlays } from '@store/overlays';
import { shadows, size, space, tones } from '@theme';
import { SECOND } from '#rules/time.js';
import { Button, Notice, Sheet, Text } from './ui';

function Toast({ toast }) {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => useOverlays.setState({ toast: null }),
      (toast.tone === 'success' ? 3 : 6) * SECOND,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.perch, { top: insets.top + space.sm }]}>
      <Notice
        tone={toast.tone}
        text={toast.text}
        style={[styles.toast, { borderStartColor: tones[toast.tone].text }]}
      />
    </View>
  );
}

function Question({ title, body, confirm, decline, danger, answer }) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button variant={danger ? 'danger' : 'filled'} title={confirm} onPress={() => answer(true)} />
      <Button variant="plain" title={decline ?? t('cancel')} onPress={() => answer(false)} />
    </>
  );
  return (
    <Sheet title={title} footer={buttons} onClose={() => answer(false)}>
      <Text>{body}</Text>
    </Sheet>
  );
}

/** Shows what `toast` and `ask` put up. */
export function Overlays() {
  const { toast, question } = useOverlays();
  return (
    <>
      {toast && <Toast toast={toast} />}
      {question && <Question {...question} />}
    </>
  );
}

const styles = StyleSheet.create({
  perch: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { width: '100%', maxWidth: size.form, borderStartWidth: 4, ...shadows.floating },
});
