import { openApp } from './browser.js';
import { openLink } from './proxy.js';

/** Opens the app behind a link of its own, which is `app.link`. Both close with the test. */
export async function openAppOnLink(context, clinic, options) {
  const link = await openLink(clinic);
  context.after(link.close);
  const app = await openApp({ ...clinic, url: link.url }, options);
  context.after(app.close);
  return { ...app, link };
}
