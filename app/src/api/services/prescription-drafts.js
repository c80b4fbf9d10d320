// Typing is kept on the device as `{id, patientId, origin, revision, values}` until the server has it.
// `revision` is the one that the typing started from, so the server refuses it if another device got there first.
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { isOnline, useOnline } from '@store/connection';
import { dropDraft, keepDraft, readDraft, useDrafts } from '@store/drafts';
import { toContent } from '#rules/prescribing/lines.js';
import { SECOND } from '#rules/time.js';
import { api } from '../client';
import { refetchResources } from '../queries';
import { remember } from './prescriptions';

const PREFIX = 'prescribing.';
const PAUSE_IN_TYPING = 2 * SECOND;
const RETRY_INTERVAL = 20 * SECOND;

const unsentIn = drafts =>
  Object.keys(drafts)
    .filter(name => name.startsWith(PREFIX))
    .map(name => drafts[name]);

export const readUnsent = id => readDraft(PREFIX + id);

export const dropUnsent = id => dropDraft(PREFIX + id);

/** `select` gets the unsent draft, if there is one. */
export const useUnsent = (id, select) => useDrafts(drafts => select(drafts[PREFIX + id]));

export const useUnsentIds = patientId =>
  useDrafts(
    useShallow(drafts =>
      unsentIn(drafts)
        .filter(draft => draft.patientId === patientId)
        .map(({ id }) => id),
    ),
  );

/** Calls `listener` with the revision that this device has saved, until the function that it gives is called. */
export const onRevisionSaved = (id, listener) =>
  useDrafts.subscribe((drafts, before) => {
    const revision = drafts[PREFIX + id]?.revision;
    if (revision && revision !== before[PREFIX + id]?.revision) listener(revision);
  });

const update = (id, changes) => readUnsent(id) && keepDraft(PREFIX + id, { ...readUnsent(id), ...changes });

async function post({ id, patientId, origin, revision, sending }) {
  const request = revision
    ? api.post(`/prescriptions/${id}`, { ...sending, revision })
    : api.post('/prescriptions', { ...sending, ...origin, id, patient_id: patientId });
  const saved = await request.catch(failure => {
    if (!failure.isTemporary) update(id, { sending: null, overtaken: [404, 409].includes(failure.status) });
    throw failure;
  });
  const typed = readUnsent(id);
  if (!typed) return;
  // Not the reply's revision: the reply to a repeat may hold another device's later edit.
  update(id, { revision: (revision ?? 0) + 1, sending: null });
  remember(saved);
  if (JSON.stringify(toContent(typed.values)) === JSON.stringify(sending)) await dropUnsent(id);
}

/** A request is on disk before it leaves, and is repeated first. A lost reply then never looks like a conflict. */
async function deliver(id) {
  if (readUnsent(id)?.sending) await post(readUnsent(id));
  const typed = readUnsent(id);
  if (!typed) return;
  const sending = toContent(typed.values);
  update(id, { sending });
  await useDrafts.flush();
  await post({ ...typed, sending });
}

let lastTurn = Promise.resolve();

function inTurn(work) {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

export const sendDraft = id => inTurn(() => deliver(id));

function sendAll() {
  const waiting = unsentIn(useDrafts.getState()).filter(({ overtaken }) => !overtaken);
  // A draft that fails stays on the device, and is shown as such.
  if (isOnline()) Promise.allSettled(waiting.map(({ id }) => sendDraft(id)));
}

let pause;

/** `start` is what the editor opened. */
export function keepTyping(start, values) {
  keepDraft(PREFIX + start.id, { ...(readUnsent(start.id) ?? start), values });
  clearTimeout(pause);
  pause = setTimeout(sendAll, PAUSE_IN_TYPING);
}

/** Sends what was typed offline, or before the app was killed. */
export function useDraftSending() {
  const online = useOnline();
  useEffect(() => {
    sendAll();
    const retries = setInterval(sendAll, RETRY_INTERVAL);
    return () => clearInterval(retries);
  }, [online]);
}

/** With no `revision`, the server has the draft only if a request for it is unanswered or has just succeeded. */
export const discardDraft = ({ id, revision }) =>
  inTurn(async () => {
    const typed = readUnsent(id);
    if (revision || !typed || typed.revision || typed.sending) {
      await api.post(`/prescriptions/${id}/discard`).catch(failure => {
        if (failure.status !== 404) throw failure;
      });
    }
    await dropUnsent(id);
    refetchResources('prescriptions');
  });
