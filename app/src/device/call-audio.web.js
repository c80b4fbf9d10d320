export function startCallAudio() {
  // A browser may refuse, on a low battery for one.
  const staysAwake = navigator.wakeLock?.request().catch(() => null);
  return () => staysAwake?.then(lock => lock?.release());
}

// The browser chooses where sound goes.
export const chooseEarpiece = null;
