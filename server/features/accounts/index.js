import { suspendExpiredLicences } from './licences.js';
import { sweepPasswordFailures } from './passwords.js';
import { routes } from './routes.js';
import { sweepAccountChanges } from './sign-in-cache.js';
import { sweepSignIns } from './sign-ins.js';
import { authFrame } from './socket-sign-in.js';

export const accounts = {
  name: 'accounts',
  routes,
  frames: { auth: authFrame },
  jobs: [suspendExpiredLicences, sweepSignIns, sweepPasswordFailures, sweepAccountChanges],
  fileReaders: {
    licence: ({ provider }, file) =>
      file.owner_id !== null && (provider?.id === file.owner_id || provider?.is_reviewer),
  },
};
