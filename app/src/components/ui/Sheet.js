import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { directionProps } from '@device/direction';
import { useDirection } from '@hooks/useDirection';
import { colors, radius, size, space } from '@theme';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** A bottom sheet, shown for as long as it is rendered. Set `scroll` to false around a list of its own. */
export function Sheet({ title, onClose, footer, scroll = true, children }) {
  const { t } = useTranslation();
  const direction = useDirection();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View {...directionProps(direction, styles.scrim)}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.dock, { paddingTop: insets.top + space.huge }]}
        >
          <View style={[styles.sheet, !scroll && styles.tall, { paddingBottom: insets.bottom + space.lg }]}>
            <Row style={styles.inset}>
              <Stack grow>
                <Text variant="title" role="heading">
                  {title}
                </Text>
              </Stack>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </Row>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.inset, styles.body]}
              >
                {children}
              </ScrollView>
            ) : (
              <Stack grow style={styles.inset}>
                {children}
              </Stack>
            )}
            {footer && (
              <Stack gap="sm" style={styles.inset}>
                {footer}
              </Stack>
            )}
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dock: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.form,
    gap: space.md,
    paddingTop: space.lg,
    borderTopStartRadius: radius.xxl,
    borderTopEndRadius: radius.xxl,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  inset: { paddingHorizontal: space.xl },
  body: { gap: space.md, paddingVertical: space.xs },
});
