import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { MAX_FILE_BYTES } from '#rules/files.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { MINUTE } from '#rules/time.js';
import { mountSocket } from '../realtime/mount-socket.js';
import { drainOnClose } from './draining.js';
import { sendError } from './errors.js';
import { mountRoute, serializerCompiler, validatorCompiler } from './mount-route.js';
import { createRateLimits } from './rate-limits.js';
import { addSecurityHeaders } from './security-headers.js';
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

export async function buildHttpApp(context) {
  const { settings, features, log } = context;
  const app = Fastify({
    loggerInstance: log,
    // A request's address can hold a searched name.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    // Long enough for the largest upload on a slow phone.
    requestTimeout: 5 * MINUTE,
    // A request that slips in while we close is served like any other.
    return503OnClosing: false,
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
  drainOnClose(app);

  addSecurityHeaders(app, settings);
  await app.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform });
  const limitRate = createRateLimits(context);
  await mountSocket(app, context, limitRate);

  for (const feature of features) {
    if (feature.guard) app.addHook('onRequest', feature.guard);
    for (const route of feature.routes ?? [])
      mountRoute(app, context, { ...route, feature: feature.name }, limitRate);
  }
  mountPages(app, features);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
