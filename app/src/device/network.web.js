// NetInfo's web build misses these events in browsers that have `navigator.connection`.
const EVENTS = ['online', 'offline'];

export function watchNetwork(listener) {
  const report = () => listener(navigator.onLine);
  EVENTS.forEach(event => window.addEventListener(event, report));
  report();
  return () => EVENTS.forEach(event => window.removeEventListener(event, report));
}
