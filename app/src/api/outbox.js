// What the account has written and the server does not have yet. It survives a relaunch and a lapsed sign-in.
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@store/account';
import { isOnline, onConnectionChange } from '@store/connection';
import { useDrafts } from '@store/drafts';
import { createPrivateStore } from '@store/private-stores';
import { SECOND } from '#rules/time.js';
import { toFailure } from './failure';
import { checkServer } from './reachability';

const MAX_ATTEMPTS = 3;
const PAUSE = SECOND;
const UNTRIED = { status: 'sending', attempts: 0, failure: null };

const outbox = createPrivateStore('outbox', { items: [] });
const deliveries = new Map();

const allItems = () => outbox.getState().items;

function change(id, fields) {
  outbox.setState({ items: allItems().map(item => (item.id === id ? { ...item, ...fields } : item)) });
  return outbox.flush();
}

/** `send(item)` resolves once the server has the item, and throws a Failure otherwise. It may get an item twice. */
export function defineDelivery(kind, send) {
  deliveries.set(kind, send);
}

/**
 * The selector gets `{items}`, oldest first, and may filter them. An item is
 * `{id, kind, lane, payload, status: 'sending' | 'failed', failure: {code, message, refused} | null}`.
 */
export const useOutbox = selector => outbox(useShallow(selector));

/** Resolves once the item is on disk. A lane's items go out in order, so a failed one holds those behind it. */
export async function enqueue({ id, kind, lane, payload }) {
  if (allItems().some(item => item.id === id)) return outbox.flush();
  outbox.setState({ items: [...allItems(), { id, kind, lane, payload, ...UNTRIED }] });
  try {
    await outbox.flush();
  } catch (error) {
    outbox.setState({ items: allItems().filter(item => item.id !== id) });
    throw error;
  }
}

export const retry = id => change(id, UNTRIED);

export function discard(id) {
  outbox.setState({ items: allItems().filter(item => item.id !== id) });
  return outbox.flush();
}

/** Whether signing out would lose anything. */
export const hasUnsentWork = () => allItems().length > 0 || Object.keys(useDrafts.getState()).length > 0;

function firstOfEachLane() {
  const firsts = new Map();
  for (const item of allItems()) if (!firsts.has(item.lane)) firsts.set(item.lane, item);
  return [...firsts.values()];
}

/** Delivers the open account's items until the function that it gives is called. */
export function keepDelivering() {
  const { storage } = useAccount.getState();
  const busyLanes = new Set();
  let stopped = false;
  let outages = 0;

  const isOwn = () => !stopped && useAccount.getState().storage === storage;

  async function attempt(item) {
    const outagesBefore = outages;
    try {
      await deliveries.get(item.kind)(item);
    } catch (error) {
      const { status, isTemporary, code, message } = toFailure(error);
      const refused = !isTemporary && status !== 401;
      const counts = refused || (isTemporary && (await checkServer()) && outages === outagesBefore);
      const attempts = item.attempts + 1;
      if (!isOwn()) return;
      if (refused || (counts && attempts >= MAX_ATTEMPTS))
        return change(item.id, { attempts, status: 'failed', failure: { code, message, refused } });
      if (counts) await change(item.id, { attempts });
      return new Promise(resume => setTimeout(resume, PAUSE * attempts));
    }
    if (isOwn()) await discard(item.id);
  }

  function deliver() {
    if (!isOwn() || !isOnline() || useAccount.getState().lapsed) return;
    for (const item of firstOfEachLane()) {
      if (item.status === 'failed' || busyLanes.has(item.lane)) continue;
      busyLanes.add(item.lane);
      attempt(item).finally(() => {
        busyLanes.delete(item.lane);
        deliver();
      });
    }
  }

  const stops = [outbox.subscribe(deliver), onConnectionChange(online => (online ? deliver() : outages++))];
  deliver();
  return () => {
    stopped = true;
    stops.forEach(stop => stop());
  };
}
