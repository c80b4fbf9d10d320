import { useEffect } from 'react';
import { View } from 'react-native';

const EVENTS = ['pointerdown', 'keydown', 'input', 'wheel'];
const OPTIONS = { capture: true, passive: true };

export function ActivityArea({ onActivity, ...props }) {
  useEffect(() => {
    EVENTS.forEach(event => document.addEventListener(event, onActivity, OPTIONS));
    return () => EVENTS.forEach(event => document.removeEventListener(event, onActivity, OPTIONS));
  }, [onActivity]);
  return <View {...props} />;
}
