// What a list or a section shows in place of its data.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { toFailure } from '@api/failure';
import { colors, radius, space } from '@theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Hint, Text } from './Text';

export function Skeleton({ rows = 3, height = 72 }) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = toValue =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.4), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Stack role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Animated.View key={row} style={[styles.bone, { height, opacity }]} />
      ))}
    </Stack>
  );
}

export const Empty = ({ icon, title, hint, action }) => (
  <Stack gap="sm" style={styles.empty}>
    <View style={styles.halo}>
      <Icon name={icon} size={32} />
    </View>
    <Text variant="heading" align="center">
      {title}
    </Text>
    {Boolean(hint) && <Hint align="center">{hint}</Hint>}
    {action}
  </Stack>
);

export function LoadFailed({ query }) {
  const { t } = useTranslation();
  const retry = (
    <Button compact variant="outlined" icon="refresh" title={t('retry')} onPress={() => query.refetch()} />
  );
  return (
    <Empty
      icon="cloud-alert-outline"
      title={t('loadFailed')}
      hint={toFailure(query.error).message}
      action={retry}
    />
  );
}

/** Renders `children(data)` once a query has data. Until then it shows a skeleton, or the error with Retry. */
export function Loaded({ query, children, ...skeleton }) {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <LoadFailed query={query} /> : <Skeleton {...skeleton} />;
}

/** For a paged list inside a card. */
export function ShowMore({ query }) {
  const { t } = useTranslation();
  return (
    query.hasNextPage && (
      <Button
        compact
        variant="plain"
        title={t('showMore')}
        onPress={() => query.fetchNextPage({ throwOnError: true })}
      />
    )
  );
}

const styles = StyleSheet.create({
  bone: { borderRadius: radius.lg, backgroundColor: colors.border },
  empty: { alignItems: 'center', padding: space.xxl },
  halo: { padding: space.lg, borderRadius: radius.pill, backgroundColor: colors.tint },
});
