// A walk through every screen and sheet of the sample clinic, by tapping as a user would.
import { startClinic } from '#test/clinic.js';
import { openApp, translator } from './browser.js';
import { applicant, reviewer, signedOut, suspended } from './tour-accounts.js';
import { day, money, office, record } from './tour-practice.js';

// The last leg moves the clock on by days.
export const LEGS = { signedOut, applicant, reviewer, day, record, money, office, suspended };

/** The screens in front, and all that their navigators offer. React's tree is the only place that names them. */
function readRoutes() {
  const root = document.getElementById('root');
  const fibers = [root[Object.keys(root).find(key => key.startsWith('__reactContainer'))].stateNode.current];
  const routes = { shown: [], offered: [] };
  for (const { memoizedProps: props, child, sibling } of fibers) {
    if (props?.route && props.navigation?.isFocused()) {
      routes.shown.push(props.route.name);
      routes.offered.push(...props.navigation.getState().routeNames);
    }
    fibers.push(...[child, sibling].filter(Boolean));
  }
  return routes;
}

// A toast is the only status that lets taps through.
const showsNoToast = () =>
  [...document.querySelectorAll('[role=status]')].every(
    node => getComputedStyle(node).pointerEvents !== 'none' || !node.textContent,
  );

/** Waits until nothing is loading, fading or sliding. */
export async function settle(page) {
  await page.getByRole('progressbar').filter({ visible: true }).first().waitFor({ state: 'hidden' });
  await page.evaluate(async () => {
    const frame = () => new Promise(requestAnimationFrame);
    const styles = () => [...document.querySelectorAll('[style]')].map(node => node.style.cssText).join();
    const moving = () => document.getAnimations().some(({ effect }) => effect.getTiming().iterations === 1);
    await document.fonts.ready;
    for (let before; before !== styles() || moving(); await frame()) {
      before = styles();
      await frame();
    }
  });
}

/** Opens in English and changes language in the app, so that a live switch is what gets looked at. */
async function openIn(language, clinic, account) {
  const app = await openApp(clinic);
  if (language !== 'en') await app.tap(app.t('otherLanguage'));
  const t = translator(language);
  if (account) {
    await app.fill(t('account:email'), account.email);
    await app.fill(t('account:password'), account.password);
    await app.tap(t('account:signIn'));
  }
  return { ...app, t };
}

/** Calls `visit(name, page)` at each stop. Gives the names of the screens that were offered and never shown. */
export async function takeTour(language, visit, legs = Object.values(LEGS)) {
  const clinic = await startClinic({ empty: false });
  const [shown, offered] = [new Set(), new Set()];
  const opened = [];

  async function open(account) {
    const app = await openIn(language, clinic, account);
    opened.push(app);
    const { page, t } = app;
    const tap = (key, role) => app.tap(t(key), role);
    const tapRow = text =>
      app.page.getByRole('button').filter({ hasText: text, visible: true }).first().click();

    /** `sign` is text that shows once the stop has loaded. */
    async function stop(name, sign) {
      await app.see(sign);
      await page.waitForFunction(showsNoToast);
      await settle(page);
      const routes = await page.evaluate(readRoutes);
      routes.shown.forEach(route => shown.add(route));
      routes.offered.forEach(route => offered.add(route));
      await visit(name, page);
    }

    return {
      ...app,
      tap,
      tapRow,
      choose: name => app.tap(name, 'radio'),
      stop,
      tab: name => tap(`tabs.${name}`, 'tab'),
      fill: (key, text, values) => app.fill(t(key, values), text),
      back: () => tap('back'),
      /** A stop in a bottom sheet, which is then closed. */
      async sheet(name, sign) {
        await page.getByRole('dialog').getByText(sign).first().waitFor();
        await stop(name, sign);
        await tap('close');
      },
      async place(name) {
        await tap('menu');
        await tap(`places.${name}`);
      },
    };
  }

  try {
    for (const leg of legs) {
      await leg({ clinic, language, open });
      await Promise.all(opened.splice(0).map(app => app.close()));
    }
  } finally {
    await Promise.all(opened.map(app => app.close()));
    await clinic.stop();
  }
  return { shown: [...shown], missed: [...offered].filter(route => !shown.has(route)) };
}
