import { Text } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useServerClock } from '@store/server-clock';
import { colors } from '@theme';
import { SECOND } from '#rules/time.js';

const twoDigits = number => String(number).padStart(2, '0');

/** The server's count of time together, carried forward from when it was read. */
export function TimeTogether({ query, running }) {
  const offsetMs = useServerClock(clock => clock.offsetMs);
  const sinceRead = Math.max(0, useNow() - offsetMs - query.dataUpdatedAt);
  const seconds =
    (query.data?.together_seconds ?? 0) + (running && query.data ? Math.floor(sinceRead / SECOND) : 0);
  return (
    <Text role="timer" variant="heading" color={colors.onFill} align="center">
      {`${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`}
    </Text>
  );
}
