import { accounts } from './accounts/index.js';
import { calls } from './calls/index.js';
import { chat } from './chat/index.js';
import { deletion } from './deletion/index.js';
import { files } from './files/index.js';
import { finances } from './finances/index.js';
import { notes } from './notes/index.js';
import { patients } from './patients/index.js';
import { plans } from './plans/index.js';
import { prescriptions } from './prescriptions/index.js';
import { referrals } from './referrals/index.js';
import { schedule } from './schedule/index.js';
import { service } from './service/index.js';
import { sessions } from './sessions/index.js';
import { verification } from './verification/index.js';

/**
 * A feature is `{name}` with any of: `routes`, `frames` (socket), `jobs`, `reactions`,
 * `fileReaders`, `fileStandIns`, `settings`, `start`, `pages` and `guard`. Jobs run in this order.
 */
export const features = [
  service,
  accounts,
  files,
  patients,
  schedule,
  sessions,
  calls,
  chat,
  referrals,
  notes,
  plans,
  prescriptions,
  verification,
  finances,
  deletion,
];
