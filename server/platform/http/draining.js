import { SECOND } from '#rules/time.js';

const GRACE = 10 * SECOND;
const SWEEP_INTERVAL = SECOND / 20;

/**
 * Lets requests in flight finish while the server closes. Node hangs up only on the connections that are
 * idle at the first moment, so one that was busy would hold the server open for its whole keep-alive time.
 */
export function drainOnClose(app) {
  let sweeps;
  let deadline;
  app.addHook('preClose', async () => {
    sweeps = setInterval(() => app.server.closeIdleConnections(), SWEEP_INTERVAL);
    deadline = setTimeout(() => app.server.closeAllConnections(), GRACE);
  });
  app.addHook('onClose', async () => {
    clearInterval(sweeps);
    clearTimeout(deadline);
  });
}
