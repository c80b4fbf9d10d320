// The app's chat screens.
import { startChat } from '#test/chatting.js';
import { openAppOnLink } from './link.js';
import { eventually } from './waiting.js';

/** A new provider with one patient, signed in over a `link`. `prepare` runs before the app opens. */
export async function openChatApp(clinic, t, { language, prepare } = {}) {
  const provider = await clinic.provider({ language: language ?? 'en' });
  const chat = await startChat(clinic, provider);
  await prepare?.({ provider, chat });
  const app = await openAppOnLink(t, clinic, { language, as: provider });
  return { app: withChat(app, chat), link: app.link, chat, provider };
}

/** Adds the steps of chatting to an open app. */
export function withChat(app, chat) {
  const bubbles = app.page.getByTestId('bubble');
  return Object.assign(app, {
    bubbles,
    composer: app.page.getByLabel(app.t('chat:message'), { exact: true }),
    /** The drawn messages, from the top of the screen down. */
    texts: () =>
      app.page
        .getByTestId('message-text')
        .evaluateAll(nodes =>
          nodes
            .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
            .map(node => node.textContent),
        ),
    /** Waits until the bubble with this text is marked `sending`, `sent` or `read`. */
    seeMark: (text, delivery) =>
      bubbles
        .filter({ has: app.page.getByText(text, { exact: true }) })
        .getByRole('img', { name: app.t(`chat:delivery.${delivery}`), exact: true })
        .waitFor(),
    async openChat(name = chat.patient.full_name) {
      await app.tab('Chats');
      await app.page.getByRole('button', { name }).click();
      await app.composer.waitFor();
    },
    /** Scrolls up until a drawn text satisfies `isFarEnough`, and gives every text that went by. */
    async scrollBackTo(isFarEnough) {
      const seen = new Set();
      await eventually(
        async () => {
          const texts = await app.texts();
          for (const text of texts) seen.add(text);
          await app.page.getByTestId('messages').evaluate(list => (list.scrollTop += list.clientHeight));
          return [...seen].some(isFarEnough);
        },
        true,
        90_000,
      );
      return seen;
    },
    async say(text) {
      await app.composer.fill(text);
      await app.tap(app.t('chat:send'));
    },
  });
}
