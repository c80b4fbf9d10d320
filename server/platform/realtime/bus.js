import { EventEmitter } from 'node:events';
import { afterCommit } from '../database/transact.js';
import { openRelay } from './relay.js';

/** Emitted when announcements from other servers may have been missed. */
export const RESYNC = 'resync';

/** Carries announcements to this server's listeners at once, and to other servers through PostgreSQL. */
export async function openBus({ databaseUrl }, log) {
  const listeners = new EventEmitter().setMaxListeners(0);
  const deliver = (topic, payload) => listeners.emit(topic, payload);
  const relay =
    databaseUrl && (await openRelay(databaseUrl, { deliver, onRejoin: () => deliver(RESYNC), log }));

  return {
    publish(topic, payload) {
      deliver(topic, payload);
      if (relay) relay.send(topic, payload);
    },
    /** Gives the function that unsubscribes. */
    subscribe(topic, listener) {
      listeners.on(topic, listener);
      return () => listeners.off(topic, listener);
    },
    close: async () => relay && relay.close(),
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
