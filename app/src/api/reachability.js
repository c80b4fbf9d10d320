// Decides whether the app is online, by asking the server whenever there is reason to doubt it.
import axios from 'axios';
import { SERVER_ADDRESS } from '@config/server-address';
import { watchForeground } from '@device/foreground';
import { watchNetwork } from '@device/network';
import { isOnline, setOnline } from '@store/connection';
import { SECOND } from '#rules/time.js';

const ANSWER_WITHIN = 5 * SECOND;
const RECHECK_EVERY = 3 * SECOND;

let probe = null;

// A hotel's sign-in page answers too, but not with our JSON.
const askServer = () =>
  axios.get(`${SERVER_ADDRESS}/health`, { timeout: ANSWER_WITHIN }).then(
    ({ data }) => data?.status === 'ok',
    ({ response }) => response?.status === 429,
  );

/** Whether the server answers now. Callers share one request. */
export function checkServer() {
  if (probe) return probe;
  const asked = askServer().then(answered => {
    if (probe !== asked) return probe ?? isOnline();
    probe = null;
    setOnline(answered);
    return answered;
  });
  probe = asked;
  return asked;
}

/** A request sent over the previous network, or before the app slept, says nothing about now. */
function startOver(connected) {
  probe = null;
  if (connected) checkServer();
  else setOnline(false);
}

/** Keeps the connection's state true until the function that it gives is called. */
export function watchReachability() {
  const rechecks = setInterval(() => isOnline() || checkServer(), RECHECK_EVERY);
  const stops = [
    () => clearInterval(rechecks),
    watchNetwork(startOver),
    watchForeground(inFront => inFront && startOver(true)),
  ];
  return () => stops.forEach(stop => stop());
}
