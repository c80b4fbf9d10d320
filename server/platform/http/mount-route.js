import buildSerializer from 'fast-json-stringify';
import { z } from 'zod';
import { id } from '#rules/fields.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { validate } from '#rules/validation.js';
import { isKnownAccess, requireAccess, STRANGER } from './access.js';
import { refuseDeepNesting } from './nesting.js';
import { refusalReply } from './replies.js';

function paramsOf({ url, params }) {
  const ids = [...url.matchAll(/:(id|\w+Id)\b/g)].map(([, name]) => [name, id]);
  if (ids.length === 0) return params;
  return z.object({ ...Object.fromEntries(ids), ...params?.shape });
}

export const validatorCompiler =
  ({ schema, httpPart }) =>
  input => {
    const { value, refusal } = validate(schema, input ?? {});
    if (!refusal) return { value };
    return { error: httpPart === 'params' ? generalRefusals.not_found() : refusal };
  };

/** Compiled on first use, which keeps the start quick. */
export function serializerCompiler({ schema, httpStatus }) {
  if (httpStatus !== '200' || !(schema instanceof z.ZodType)) return JSON.stringify;
  let serialize;
  return data => {
    serialize ??= buildSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0' }));
    return serialize(data);
  };
}

const contentOf = types => ({
  content: Object.fromEntries(types.map(type => [type, { schema: z.string() }])),
});

function schemaOf(route) {
  const params = paramsOf(route);
  return {
    summary: route.summary,
    description: `Callers: ${[route.access].flat().join(', ')}.`,
    tags: [route.feature],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(route.consumes && { consumes: route.consumes }),
    ...(route.body && { body: route.body }),
    ...(route.query && { querystring: route.query }),
    ...(params && { params }),
    response: { 200: route.reply ?? contentOf(route.produces), '4xx': refusalReply },
  };
}

export function mountRoute(app, context, route, limitRate) {
  const { method, url, access, bodyLimit, handle } = route;
  if (!isKnownAccess(access)) throw new Error(`${method} ${url} does not declare who may call it`);

  app.route({
    method,
    url,
    bodyLimit,
    schema: schemaOf(route),
    // Runs before the body is read, so that a stranger cannot make us buffer one.
    async onRequest(request, reply) {
      const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      request.caller = token ? await context.identify(token) : STRANGER;
      reply.header('cache-control', 'no-store');
      await limitRate(route, request, reply);
      requireAccess(access, request.caller);
    },
    preValidation(request, reply, proceed) {
      if (!route.consumes) refuseDeepNesting(request.body);
      proceed();
    },
    handler(request, reply) {
      const { caller } = request;
      return handle({ ...context, caller, provider: caller.provider, address: request.ip }, request, reply);
    },
  });
}
