// Typesetting and signing take whole milliseconds of CPU, so they run beside the event loop.
import { availableParallelism } from 'node:os';

// Each thread holds its own compiler and fonts.
const MAX_THREADS = 2;

// An idle pool does not keep the process alive, so it needs no closing.
async function startPool() {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: Math.min(MAX_THREADS, availableParallelism()),
    idleTimeout: Infinity,
    // Typst's documents are freed between turns of the worker's event loop, which the default wait never lets turn.
    atomics: 'disabled',
  });
}

let pool;

/** Gives the bytes of the PDF that worker.js makes for `order`. The first call starts the threads. */
export async function makeInWorker(order) {
  const bytes = await (await (pool ??= startPool())).run(order);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}
