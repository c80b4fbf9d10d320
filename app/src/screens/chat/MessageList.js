import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Button, Hint, Stack, Text } from '@components/ui';
import { colors, radius, size, space } from '@theme';
import { Bubble } from './Bubble';
import { deliveryOf } from './DeliveryMark';
import { FailedMessage } from './FailedMessage';
import { useDayNames } from './useDayNames';

const NEAR_NEWEST = 80;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_NEWEST };

/** `entry` is a stored message or an outbox item. `day` heads the first of each day. */
const Line = memo(({ entry, delivery, day }) => (
  <View>
    {day && (
      <Text variant="caption" role="heading" color={colors.secondary} style={styles.day}>
        {day}
      </Text>
    )}
    {delivery === 'failed' ? (
      <FailedMessage item={entry} />
    ) : (
      <Bubble message={entry.payload ?? entry} delivery={delivery} />
    )}
  </View>
));

function OlderMessages({ failed, onRetry }) {
  const { t } = useTranslation('chat');
  return (
    <Stack gap="sm" style={styles.older}>
      {failed ? (
        <>
          <Hint align="center">{t('olderFailed')}</Hint>
          <Button compact variant="outlined" icon="refresh" title={t('common:retry')} onPress={onRetry} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.teal} />
      )}
    </Stack>
  );
}

/** Drawn from the bottom up, so that it opens at the newest message and the keyboard pushes it along. */
export function MessageList({ ref, thread, history, unsent, onAtNewest }) {
  const days = useDayNames();
  const { messages } = history;
  const entries = useMemo(() => {
    // A message can be here before its receipt is.
    const stored = new Set(messages.map(message => message.id));
    return [...unsent.filter(item => !stored.has(item.id)).reverse(), ...messages];
  }, [messages, unsent]);
  const dateOf = entry => (entry.sent_at ? days.dateOf(entry.sent_at) : days.today);

  function renderItem({ item, index }) {
    const before = entries[index + 1];
    const opensDay = !before || dateOf(before) !== dateOf(item);
    return (
      <Line
        entry={item}
        delivery={item.status ?? deliveryOf(item, thread)}
        day={opensDay && days.name(dateOf(item))}
      />
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      testID="messages"
      tabIndex={0}
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={renderItem}
      initialNumToRender={15}
      windowSize={5}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onScroll={({ nativeEvent }) => onAtNewest(nativeEvent.contentOffset.y < NEAR_NEWEST)}
      onEndReached={history.loadOlder}
      onEndReachedThreshold={1}
      ListFooterComponent={
        history.isPartial ? <OlderMessages failed={history.failed} onRetry={history.loadOlder} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  day: {
    alignSelf: 'center',
    marginTop: space.lg,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  older: { alignItems: 'center', padding: space.lg },
});
