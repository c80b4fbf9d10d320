import { useEffect, useState } from 'react';
import { watchForeground } from '@device/foreground';
import { notifiesOnTime } from '@device/notifications';

/** Read again on each return to the app, since it is changed in the system's settings. */
export function useNotifiesOnTime() {
  const [onTime, setOnTime] = useState(true);
  useEffect(() => {
    const read = () => notifiesOnTime().then(setOnTime);
    read();
    return watchForeground(inFront => inFront && read());
  }, []);
  return onTime;
}
