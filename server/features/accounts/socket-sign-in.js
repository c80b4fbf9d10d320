import { z } from 'zod';
import { requireAccess } from '#platform/http/access.js';
import { providerTopic } from '#platform/realtime/bus.js';
import { choice, LANGUAGES } from '#rules/fields.js';
import { generalRefusals } from '#rules/general-refusals.js';

/** Signs the socket in. Sending it again with a renewed token keeps the socket going. */
export const authFrame = {
  access: 'public',
  schema: z.object({ token: z.string().max(1000), language: choice(LANGUAGES).optional() }),

  async handle(context, { token, language }, connection) {
    const caller = await context.identify(token);
    requireAccess('account', caller);
    connection.token = token;
    connection.language = language ?? caller.provider.language;

    // The token is checked before each frame goes out, so that an ended sign-in hears nothing more.
    let sending = Promise.resolve();
    async function forward(frame) {
      const { provider } = await context.identify(connection.token);
      if (provider?.id === caller.provider.id) connection.send(frame);
      else connection.refuse(generalRefusals.not_signed_in());
    }
    const unsubscribe = context.bus.subscribe(providerTopic(caller.provider.id), frame => {
      sending = sending.then(() => forward(frame)).catch(() => connection.close());
    });
    await connection.hold('provider', unsubscribe);
    connection.send({ type: 'ready', now: context.clock.now() });
  },
};
