import { displayAmount } from '#rules/money/amounts.js';
import { leftToRight } from '#rules/text.js';
import { openApp } from './browser.js';

export const sar = amountMinor => leftToRight(displayAmount(amountMinor, 'SAR'));

/** The app on its Finances tab. `f` gives that tab's wording, and `seeIn` waits for text in a named group. */
export async function openFinances(clinic, provider) {
  const app = await openApp(clinic, { language: provider.language, as: provider });
  await app.tab('Finances');
  const f = (key, values) => app.t(`finances:${key}`, values);
  const group = key => app.page.getByRole('group', { name: f(key), exact: true });
  return {
    ...app,
    f,
    group,
    seeIn: (key, text) => group(key).getByText(text).first().waitFor(),
    picture: name => pictures(app, name),
  };
}

/** At the usual width, and on the narrowest phone. */
export async function pictures(app, name) {
  if (!process.env.SCREENSHOTS) return;
  const usual = app.page.viewportSize();
  await app.picture(name);
  await app.page.setViewportSize({ ...usual, width: 320 });
  await app.picture(`${name}-narrow`);
  await app.page.setViewportSize(usual);
}
