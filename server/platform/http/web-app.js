import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';

const BUILT_APP = fileURLToPath(new URL('../../../app/web/dist/', import.meta.url));

/** Serves the browser build under /app/, and each feature's `pages` folder under its prefix. */
export function mountPages(app, features) {
  const folders = [{ prefix: '/app/', root: BUILT_APP }, ...features.flatMap(feature => feature.pages ?? [])];
  for (const folder of folders)
    app.register(staticFiles, { ...folder, decorateReply: false, suppressWarning: true });
  app.get('/', { schema: { hide: true } }, (request, reply) => reply.redirect('/app/'));
}
