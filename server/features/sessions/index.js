import { listOf } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import { withReason } from '#rules/fields.js';
import { sessionSearch } from '#rules/sessions/schemas.js';
import { cancelSession, completeOverdueSessions, endCall, markNoShow } from './moves.js';
import { listSessions, readSession } from './queries.js';
import { sessionReply } from './replies.js';

const own = { access: 'practice', reply: sessionReply };
const forPatientApp = { access: 'patient_service', reply: sessionReply };

const read = (context, { params }) => readSession(context, params.id);
const cancelBy =
  by =>
  (context, { params, body }) =>
    cancelSession(context, params.id, { by, reason: body.reason });

export const sessions = {
  name: 'sessions',
  jobs: [completeOverdueSessions],
  routes: [
    get(
      '/sessions',
      { ...own, summary: 'Your sessions, by start time', query: sessionSearch, reply: listOf(sessionReply) },
      (context, { query }) => listSessions(context, query),
    ),
    get('/sessions/:id', { ...own, summary: 'One session' }, read),
    post(
      '/sessions/:id/end',
      { ...own, summary: 'End the call; after 5 minutes together this completes the session' },
      (context, { params }) => endCall(context, params.id),
    ),
    post(
      '/sessions/:id/cancel',
      { ...own, summary: 'Cancel, refunding a patient who has paid', body: withReason },
      cancelBy('provider'),
    ),
    post(
      '/sessions/:id/no-show',
      { ...own, summary: 'Mark that the patient did not come' },
      (context, { params }) => markNoShow(context, params.id),
    ),
    get('/patient-service/sessions/:id', { ...forPatientApp, summary: 'One session' }, read),
    post(
      '/patient-service/sessions/:id/cancel',
      { ...forPatientApp, summary: 'Cancel as the patient', body: withReason },
      cancelBy('patient'),
    ),
  ],
};
