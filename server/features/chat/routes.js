import { listOf, uuid } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import {
  patientMessage,
  patientMessageSearch,
  patientReadMark,
  threadMessageSearch,
  threadSearch,
} from '#rules/chat/schemas.js';
import { pageQuery } from '#rules/fields.js';
import { listPatientMessages, listThreadMessages } from './history.js';
import { markRead } from './reading.js';
import { messageReply, progressReply, threadReply } from './replies.js';
import { sendMessage } from './sending.js';
import { listThreads, listUnreadThreads, readThread } from './threads.js';

const pairIn = body => ({ provider_id: body.provider_id, patient_id: body.patient_id });

export const routes = [
  get(
    '/chat-threads',
    {
      access: 'practice',
      summary: 'Your conversations, the most recently active first',
      query: threadSearch,
      reply: listOf(threadReply),
    },
    (context, { query }) => listThreads(context, query),
  ),
  get(
    '/chat-threads/unread',
    {
      access: 'practice',
      summary: 'The counts of your conversations that hold unread messages',
      query: pageQuery,
      reply: listOf(progressReply.extend({ id: uuid })),
    },
    (context, { query }) => listUnreadThreads(context, query),
  ),
  get(
    '/chat-threads/:id',
    { access: 'practice', summary: 'One conversation', reply: threadReply },
    (context, { params }) => readThread(context, params.id),
  ),
  get(
    '/chat-threads/:id/messages',
    {
      access: 'practice',
      summary: "A conversation's messages, oldest first unless `order` is `desc`",
      query: threadMessageSearch,
      reply: listOf(messageReply),
    },
    (context, { params, query }) => listThreadMessages(context, params.id, query),
  ),
  post(
    '/patient-service/messages',
    {
      access: 'patient_service',
      summary: 'Write to a provider whom the patient has booked',
      body: patientMessage,
      reply: messageReply,
    },
    async (context, { body }) => (await sendMessage(context, pairIn(body), 'patient', body)).frame.message,
  ),
  post(
    '/patient-service/messages/read',
    {
      access: 'patient_service',
      summary: "Mark a provider's messages as read by the patient",
      body: patientReadMark,
      reply: progressReply,
    },
    (context, { body }) => markRead(context, pairIn(body), 'patient', body.up_to_seq),
  ),
  get(
    '/patient-service/patients/:id/messages',
    {
      access: 'patient_service',
      summary: "A patient's messages, oldest first unless `order` is `desc`",
      query: patientMessageSearch,
      reply: listOf(messageReply),
    },
    (context, { params, query }) => listPatientMessages(context, params.id, query),
  ),
];
