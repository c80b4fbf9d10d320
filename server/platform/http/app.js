import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { MAX_FILE_BYTES } from '#rules/files.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { MAX_FRAME_BYTES, serveSocket } from '../realtime/socket.js';
import { languageOf, sendError } from './errors.js';
import { mountRoute, serializerCompiler, validatorCompiler } from './mount-route.js';
import { createRateLimits } from './rate-limits.js';
import { mountPages } from './web-app.js';

const MAX_BODY_BYTES = 256 * 1024;

const OPENAPI = {
  info: { title: 'Telepsych', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

function acceptBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // An action with nothing to say may send no body at all.
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, finish) =>
    body === '' ? finish(null, {}) : parseJson(request, body, finish),
  );
  app.addContentTypeParser(['application/xml', 'text/xml'], { parseAs: 'buffer' }, (request, body, finish) =>
    finish(null, body),
  );
  app.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 4, fieldSize: 100 } });
}

function mountSocket(app, context) {
  const frames = new Map(context.features.flatMap(feature => Object.entries(feature.frames ?? {})));
  const serving = new Set();
  app.get('/ws', { websocket: true, schema: { hide: true } }, (socket, request) => {
    const served = serveSocket(context, socket, { frames, language: languageOf(request) });
    serving.add(served);
    served.then(() => serving.delete(served));
  });
  // Calls record their time as their sockets close, which needs the database still open.
  app.addHook('onClose', async () => {
    for (const socket of app.websocketServer.clients) socket.terminate();
    await Promise.all(serving);
  });
}

export async function buildHttpApp(context) {
  const { settings, features, log } = context;
  const app = Fastify({
    loggerInstance: log,
    // A request's address can hold a searched name.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustProxy,
    https: settings.tls,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  });
  app.decorateRequest('caller', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(generalRefusals.not_found(), request, reply));
  acceptBodies(app);

  await app.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform });
  await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  const limitRate = await createRateLimits(app, settings);

  for (const feature of features) {
    if (feature.guard) app.addHook('onRequest', feature.guard);
    for (const route of feature.routes ?? [])
      mountRoute(app, context, { ...route, feature: feature.name }, limitRate);
  }
  mountSocket(app, context);
  mountPages(app, features);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
