import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

/** Waits until `read()` gives `expected`. */
export async function eventually(read, expected, timeout = 30_000) {
  const signal = AbortSignal.timeout(timeout);
  let actual;
  while (!isDeepStrictEqual((actual = await read()), expected) && !signal.aborted) await pause(50);
  assert.deepEqual(actual, expected);
}
