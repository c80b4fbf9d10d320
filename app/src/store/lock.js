// The idle lock. It is kept on disk and goes by the time of the last touch, so that a relaunch never resets it.
import { watchForeground } from '@device/foreground';
import { MINUTE, SECOND } from '#rules/time.js';
import { isSignedIn, useAccount } from './account';
import { createPrivateStore } from './private-stores';

export const IDLE_MINUTES = 15;
const PRECISION = 5 * SECOND;

const useLock = createPrivateStore('lock', { locked: false, activeAt: 0 });

export function useLocked() {
  const signedIn = useAccount(isSignedIn);
  return useLock(lock => lock.locked) && signedIn;
}

export const unlock = () => useLock.setState({ locked: false, activeAt: Date.now() });

// A clock that was set back counts as time passed.
const idleFor = () => Math.abs(Date.now() - useLock.getState().activeAt);

export function lockIfIdle() {
  if (useLock.getState().locked) return;
  if (useAccount.getState().inCall) unlock();
  else if (idleFor() >= IDLE_MINUTES * MINUTE) useLock.setState({ locked: true });
}

/** The first touch after a long sleep can come before any timer, and must lock rather than count. */
export function noteActivity() {
  if (idleFor() < PRECISION) return;
  lockIfIdle();
  if (!useLock.getState().locked) unlock();
}

/** Watches for idleness until the function that it gives is called. */
export function watchIdleness() {
  const checks = setInterval(lockIfIdle, PRECISION);
  const stopWatchingCalls = useAccount.subscribe((account, before) => {
    if (before.inCall && !account.inCall && !useLock.getState().locked) unlock();
  });
  const stopWatchingForeground = watchForeground(lockIfIdle);
  return () => {
    clearInterval(checks);
    stopWatchingCalls();
    stopWatchingForeground();
  };
}
