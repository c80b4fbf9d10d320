import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text } from '@components/ui';
import { UnreadCount } from '@components/UnreadCount';
import { useDirection } from '@hooks/useDirection';
import { colors, fonts, radius, shadows, size, space } from '@theme';

const ICONS = {
  Today: 'home-variant',
  Schedule: 'calendar-month',
  Chats: 'message-text',
  Patients: 'account-heart',
  Finances: 'wallet',
};

function Highlight({ index, width }) {
  const step = useDirection() === 'rtl' ? -width : width;
  const [position] = useState(() => new Animated.Value(index));
  useEffect(() => {
    Animated.spring(position, {
      toValue: index,
      speed: 16,
      bounciness: 5,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [index, position]);
  return (
    <Animated.View
      style={[styles.highlight, { width, transform: [{ translateX: Animated.multiply(position, step) }] }]}
    />
  );
}

function Tab({ name, active, unread, onPress }) {
  const { t } = useTranslation();
  const color = active ? colors.tealDeep : colors.secondary;
  return (
    <View style={styles.slot}>
      <Tappable
        role="tab"
        aria-selected={active}
        label={t(`tabs.${name}`)}
        accessibilityHint={unread > 0 ? t('chat:unread', { count: unread }) : undefined}
        style={styles.tab}
        onPress={onPress}
      >
        <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} color={color} />
        <Text
          variant="caption"
          color={color}
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          style={active && styles.activeLabel}
        >
          {t(`tabs.${name}`)}
        </Text>
      </Tappable>
      <UnreadCount count={unread} style={styles.unread} />
    </View>
  );
}

export function FloatingTabBar({ state, descriptors, navigation, insets }) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [width, setWidth] = useState(0);

  return (
    <View
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.md) }]}
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      <View style={styles.bar}>
        <View
          role="tablist"
          style={styles.tabs}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Highlight index={state.index} width={width / state.routes.length} />
          {state.routes.map(({ key, name }, index) => (
            <Tab
              key={key}
              name={name}
              active={index === state.index}
              unread={descriptors[key].options.tabBarBadge}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: size.form,
    height: size.tabBar,
    padding: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    backgroundColor: colors.wash,
    ...shadows.floating,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  slot: { flex: 1 },
  tab: { flex: 1, alignItems: 'center' },
  highlight: {
    position: 'absolute',
    start: 0,
    top: 0,
    bottom: 0,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    backgroundColor: colors.tint,
  },
  unread: { position: 'absolute', top: 0, start: '60%', pointerEvents: 'none' },
  activeLabel: { fontFamily: fonts.semibold },
});
