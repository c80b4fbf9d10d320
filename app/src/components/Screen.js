import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '@theme';
import { NoConnectionStrip } from './StatusStrip';
import { IconButton, Row, Stack, Text } from './ui';

/** The white bar at the top of every screen. */
export function HeaderBar({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Row gap="sm" style={styles.bar}>
          {children}
        </Row>
      </View>
      <NoConnectionStrip />
    </View>
  );
}

/** A screen outside the tabs. `children` is usually a Page; `footer` holds the main button, above the keyboard. */
export function Screen({ title, ownTitle, actions, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <HeaderBar>
        {navigation.canGoBack() && (
          <IconButton icon="chevron-left" label={t('back')} onPress={() => navigation.goBack()} />
        )}
        <Stack grow>
          <Text variant="heading" role="heading" numberOfLines={2} own={ownTitle}>
            {title}
          </Text>
        </Stack>
        {actions}
      </HeaderBar>
      <Stack grow gap="none">
        {children}
      </Stack>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <Stack gap="sm" style={[styles.bar, styles.narrow]}>
            {footer}
          </Stack>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  bar: {
    width: '100%',
    maxWidth: size.content,
    minHeight: 68,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  narrow: { maxWidth: size.form },
});
