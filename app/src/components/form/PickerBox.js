import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@theme';
import { Icon, inputBox, Stack, Tappable, Text } from '../ui';

/** Shows what is `chosen`, and opens the choices. The button lies behind the value, which is no part of its name. */
export function PickerBox({ label, chosen, own, onPress }) {
  const { t } = useTranslation();
  return (
    <View>
      <Tappable
        label={label}
        accessibilityHint={chosen}
        style={styles.button}
        pressedStyle={styles.pressed}
        onPress={onPress}
      />
      <View style={[inputBox, styles.face]}>
        <Stack grow>
          <Text own={own} color={chosen ? colors.ink : colors.secondary}>
            {chosen ?? t('choose')}
          </Text>
        </Stack>
        <Icon name="chevron-down" color={colors.secondary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', inset: 0, borderRadius: radius.md, backgroundColor: colors.card },
  pressed: { backgroundColor: colors.tint },
  face: { paddingVertical: space.xs, backgroundColor: colors.clear, pointerEvents: 'none' },
});
