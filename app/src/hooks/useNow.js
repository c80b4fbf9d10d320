import { useEffect, useState } from 'react';
import { useServerClock } from '@store/server-clock';
import { SECOND } from '#rules/time.js';

/** The server's time in milliseconds, renewed at this interval. */
export function useNow(interval = SECOND) {
  const offsetMs = useServerClock(clock => clock.offsetMs);
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const ticks = setInterval(() => setDeviceNow(Date.now()), interval);
    return () => clearInterval(ticks);
  }, [interval]);
  return deviceNow + offsetMs;
}
