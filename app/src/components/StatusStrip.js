import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isSignedIn, useAccount } from '@store/account';
import { useOnline } from '@store/connection';
import { space, tones } from '@theme';
import { Icon, Row, Text } from './ui';

/** A band across the screen, under its header. */
export function StatusStrip({ tone, icon, text, children, ...props }) {
  const look = tones[tone];
  return (
    <Row gap="sm" style={[styles.strip, { backgroundColor: look.fill, borderColor: look.edge }]} {...props}>
      <Icon name={icon ?? look.icon} size={18} color={look.text} />
      <Text variant="label" color={look.text} style={styles.text}>
        {text}
      </Text>
      {children}
    </Row>
  );
}

export function NoConnectionStrip() {
  const { t } = useTranslation();
  const signedIn = useAccount(isSignedIn);
  const online = useOnline();
  return (
    signedIn &&
    !online && (
      <StatusStrip
        role="status"
        aria-live="polite"
        tone="warning"
        icon="cloud-off-outline"
        text={t('offline')}
      />
    )
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
  },
  text: { flexShrink: 1 },
});
