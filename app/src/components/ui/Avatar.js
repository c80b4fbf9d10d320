import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@theme';
import { initialsOf } from '#rules/text.js';
import { Text } from './Text';

// Keeps two Arabic initials from joining into a word.
const NON_JOINER = '\u200C';

export const Avatar = ({ name, size = 44 }) => (
  <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
    <Text
      variant={size > 50 ? 'title' : 'label'}
      color={colors.tealDeep}
      align="center"
      own
      allowFontScaling={false}
    >
      {initialsOf(name).join(NON_JOINER)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.tintBorder,
    backgroundColor: colors.tint,
  },
});
