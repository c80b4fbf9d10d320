// The browser's font size setting does what a phone's font scale does: text grows, and boxes do not.
import { useSyncExternalStore } from 'react';
import { size } from '@theme';

const REM = 16;

export function scalingType({ fontSize, lineHeight, ...type }, mostScale) {
  const scaling = px => (mostScale ? `min(${px / REM}rem, ${px * mostScale}px)` : `${px / REM}rem`);
  return { ...type, fontSize: scaling(fontSize), lineHeight: scaling(lineHeight) };
}

const cramped = window.matchMedia(`(max-width: ${size.cramped / REM}rem)`);

function watch(onChange) {
  cramped.addEventListener('change', onChange);
  return () => cramped.removeEventListener('change', onChange);
}

export const useCramped = () => useSyncExternalStore(watch, () => cramped.matches);
