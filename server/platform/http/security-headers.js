import { ServerResponse } from 'node:http';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";
const MADE_IN_PAGE = ['data:', 'blob:'];

// Helmet's own list has upgrade-insecure-requests, under which Safari cannot load the demo over plain HTTP.
const POLICY = {
  defaultSrc: [SELF],
  // pdf.js decodes scanned pages in WebAssembly.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, ...MADE_IN_PAGE],
  fontSrc: [SELF, ...MADE_IN_PAGE],
  connectSrc: [SELF, ...MADE_IN_PAGE],
  objectSrc: [NONE],
  baseUri: [NONE],
  formAction: [SELF],
  // The app shows the document viewer in a frame.
  frameAncestors: [SELF],
};

/** The headers are the same on every reply, so Helmet works them out once. */
export function addSecurityHeaders(app, { tls, trustProxy }) {
  const specimen = new ServerResponse({});
  helmet({
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    strictTransportSecurity: Boolean(tls || trustProxy),
  })({}, specimen, () => {});
  const headers = { ...specimen.getHeaders() };
  app.addHook('onRequest', (request, reply, proceed) => {
    reply.headers(headers);
    proceed();
  });
}
