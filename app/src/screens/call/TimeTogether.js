import { useEffect, useState } from 'react';
import { Text } from '@components/ui';
import { colors } from '@theme';
import { SECOND } from '#rules/time.js';

const twoDigits = number => String(number).padStart(2, '0');

/** The server's count of time together, carried forward while `running` and held still otherwise. */
export function TimeTogether({ countedSeconds, running }) {
  const [milliseconds, setMilliseconds] = useState(0);
  useEffect(() => setMilliseconds(countedSeconds * SECOND), [countedSeconds]);
  useEffect(() => {
    if (!running) return;
    // Measured, since a phone holds timers back while the app is behind another.
    let last = Date.now();
    const ticks = setInterval(() => {
      const elapsed = Date.now() - last;
      last += elapsed;
      setMilliseconds(current => current + elapsed);
    }, SECOND);
    return () => clearInterval(ticks);
  }, [running]);

  const seconds = Math.round(milliseconds / SECOND);
  return (
    <Text role="timer" variant="heading" color={colors.onFill} align="center">
      {`${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`}
    </Text>
  );
}
