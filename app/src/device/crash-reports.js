import Bugsnag from '@bugsnag/react-native';
import { scrubBreadcrumb, scrubEvent } from '#rules/crash-reports.js';

/** The native side takes the key and starts first. Where it has not, starting here would throw. */
export function startCrashReports() {
  if (process.env.BUGSNAG_API_KEY) Bugsnag.start({ onError: scrubEvent, onBreadcrumb: scrubBreadcrumb });
}

export function reportCrash(error) {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}

export function recordScreen(screen) {
  if (Bugsnag.isStarted()) Bugsnag.leaveBreadcrumb('navigation', { screen }, 'navigation');
}
