import { AppState } from 'react-native';

/** Calls `listener(inFront)` as the app leaves the screen and returns. Gives a function that stops it. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
  return () => subscription.remove();
}
