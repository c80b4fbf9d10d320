import { EventEmitter } from 'node:events';
import { afterCommit } from '../database/transact.js';
import { openRelay } from './relay.js';

/** Emitted when announcements from other servers may have been missed. */
export const RESYNC = 'resync';

/** Carries announcements to this server's listeners at once, and to other servers through PostgreSQL. */
export async function openBus({ databaseUrl }, log) {
  const listeners = new EventEmitter().setMaxListeners(0);
  const deliver = (topic, payload) => listeners.emit(topic, payload);
  // While the relay was down, this server missed the others' announcements, and they missed ours.
  const relay = databaseUrl
    ? await openRelay(databaseUrl, { deliver, onRejoin: () => publish(RESYNC), log })
    : null;

  function publish(topic, payload) {
    deliver(topic, payload);
    relay?.send(topic, payload);
  }

  return {
    publish,
    /** Publishes to the other servers only. */
    relay: (topic, payload) => relay?.send(topic, payload),
    /** Gives the function that unsubscribes. */
    subscribe(topic, listener) {
      listeners.on(topic, listener);
      return () => listeners.off(topic, listener);
    },
    close: async () => relay?.close(),
  };
}

/** Publishes once the transaction has committed. NOTIFY inside it would make all commits queue up. */
export const announce = (context, topic, payload) =>
  afterCommit(context, () => context.bus.publish(topic, payload));

export const providerTopic = providerId => `provider:${providerId}`;

export const EVERYONE = 'everyone';

/** Sends a frame to each of a provider's signed-in sockets. */
export const sendToProvider = (context, providerId, frame) =>
  announce(context, providerTopic(providerId), frame);

/** Tells a provider's open apps to fetch these resources again, such as `sessions`. */
export const announceChange = (context, providerId, ...resources) =>
  sendToProvider(context, providerId, { type: 'changed', resources });
