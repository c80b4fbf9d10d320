import { StyleSheet, View } from 'react-native';
import { colors, fonts, radius, space } from '@theme';
import { leftToRight } from '#rules/text.js';
import { Text } from './ui';

const MOST_SHOWN = 99;

/** Shows nothing for 0. Screen readers skip it, so its parent says the count in words. */
export const UnreadCount = ({ count, style }) =>
  count > 0 && (
    <View aria-hidden style={[styles.pill, style]}>
      <Text
        variant="caption"
        color={colors.onFill}
        align="center"
        allowFontScaling={false}
        style={styles.number}
      >
        {count > MOST_SHOWN ? leftToRight(`${MOST_SHOWN}+`) : count}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  pill: {
    minWidth: 20,
    height: 20,
    justifyContent: 'center',
    paddingHorizontal: space.xs + 2,
    borderRadius: radius.pill,
    backgroundColor: colors.teal,
  },
  number: { fontFamily: fonts.semibold },
});
