import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { clinicForTests } from '../server/test/clinic.js';
import { LANGUAGES } from './support/browser.js';
import { openChatApp } from './support/chatting.js';
import { waitUntilStored } from './support/device.js';
import { eventually } from './support/waiting.js';

const clinic = clinicForTests();
const numbered = count => Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
const isSend = frame => frame.type === 'message.send';

async function openThread(t, options) {
  const opened = await openChatApp(clinic, t, options);
  await opened.app.openChat();
  return opened;
}

for (const language of LANGUAGES) {
  test(`Acceptance check 7: an offline message shows "sending", then is delivered once (${language})`, async t => {
    const { app, link, chat } = await openThread(t, { language });
    await app.page.context().setOffline(true);
    link.cut();
    await app.say('See you on Sunday');
    await app.bubbles.getByText(app.t('chat:delivery.sending')).waitFor();
    assert.deepEqual(await chat.bodies(), []);
    await app.picture('chat-offline');

    link.restore();
    await app.page.context().setOffline(false);
    await app.seeMark('See you on Sunday', 'sent');
    assert.deepEqual(
      [await chat.bodies(), await app.texts()],
      [['See you on Sunday'], ['See you on Sunday']],
    );
  });

  test(`after 3 attempts a message has failed, and a tap sends it and those behind it (${language})`, async t => {
    const { app, link, chat } = await openThread(t, { language });
    let attempts = 0;
    link.up = (frame, pass, cut) => (isSend(frame) && ++attempts <= 3 ? cut() : pass());
    await app.say('First');
    await app.say('Second');
    await app.control(app.t('chat:delivery.failed')).waitFor();
    assert.deepEqual([attempts, await chat.bodies()], [3, []]);
    await app.picture('chat-failed');

    await app.tap(app.t('chat:delivery.failed'));
    await app.seeMark('Second', 'sent');
    assert.deepEqual(await chat.bodies(), ['First', 'Second']);
  });
}

test('the server stores a message but the receipt is lost: one row, one bubble, sent', async t => {
  const { app, link, chat } = await openThread(t);
  let receipts = 0;
  link.down = (frame, pass, cut) => (frame.type === 'message.new' && ++receipts === 1 ? cut() : pass());
  await app.say('Only once');
  await eventually(() => receipts, 2);
  await app.seeMark('Only once', 'sent');
  assert.deepEqual([await chat.bodies(), await app.texts()], [['Only once'], ['Only once']]);
});

test('both sides see "Stop A" before "Start B" when the first is delayed', async t => {
  const { app, link, chat } = await openThread(t);
  const delayed = new Promise(resolve => {
    link.up = (frame, pass) => (frame.body === 'Stop A' ? resolve(pass) : pass());
  });
  await app.say('Stop A');
  await app.say('Start B');
  await app.seeMark('Start B', 'sending');
  (await delayed)();
  await app.seeMark('Start B', 'sent');
  const order = ['Stop A', 'Start B'];
  assert.deepEqual([await chat.bodies(), await app.texts()], [order, order]);
});

test('send offline, kill the app, relaunch, reconnect: delivered once', async t => {
  const earlier = ['Earlier', 'Later'];
  const { app, link, chat, provider } = await openThread(t, {
    async prepare(made) {
      await made.chat.patientSays(earlier[0]);
      await made.chat.patientSays(earlier[1]);
    },
  });
  await app.see('Earlier');
  await waitUntilStored(app, provider, 'cache.chat-threads', ...earlier);
  link.cut();
  await app.say('Written on the train');
  await app.seeMark('Written on the train', 'sending');

  await app.page.reload();
  await app.openChat();
  await app.seeMark('Written on the train', 'sending');
  const all = [...earlier, 'Written on the train'];
  await eventually(app.texts, all);

  link.restore();
  await app.seeMark('Written on the train', 'sent');
  assert.deepEqual([await chat.bodies(), await app.texts()], [all, all]);
});

test('a refused message says why, and goes back to the composer to be mended', async t => {
  const { app, chat, provider } = await openThread(t);
  await app.tap(app.t('chat:attach'));
  await app.attach(await provider.get(provider.licence_doc_path));
  await app.control(app.t('chat:removeFile')).waitFor();
  await clinic.db.deleteFrom('files').where('claimed', '=', false).execute();
  await app.say('Your worksheet');
  await app.see('This file is no longer available');

  await app.tap(app.t('chat:edit'));
  await app.tap(app.t('chat:removeFile'));
  await app.tap(app.t('chat:send'));
  await app.seeMark('Your worksheet', 'sent');
  assert.deepEqual(await chat.bodies(), ['Your worksheet']);
});

test('a reconnection catches up on more than a page of missed messages, with none skipped', async t => {
  const all = numbered(130);
  const { app, link, chat } = await openThread(t, { prepare: made => made.chat.patientSays(all[0]) });
  await app.see(all[0]);
  link.cut();
  for (const text of all.slice(1)) await chat.patientSays(text);
  link.restore();

  await app.see('Message 130');
  assert.deepEqual(await app.scrollBackTo(text => text === all[0]), new Set(all));
});

/** The Lehmer generator: the same numbers, between 0 and 1, for the same seed. */
function seededRandom(seed) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

test('500 messages through a link that drops at random arrive once each and in order', async t => {
  const { app, link, chat } = await openThread(t);
  await app.page.setViewportSize({ width: 320, height: 300 });
  const all = numbered(500);
  // Drawn beforehand, so that the same messages are hit however fast the machine is. Each is hit at most
  // once each way, which stays within the three attempts that a message gets.
  const random = seededRandom(2027);
  const [unsent, unconfirmed] = [0, 1].map(() => new Set(all.filter(() => random() < 0.03)));
  assert.ok(unsent.size >= 10 && unconfirmed.size >= 10);
  link.up = (frame, pass, cut) => (unsent.delete(frame.body) ? cut() : pass());
  link.down = (frame, pass, cut) => (unconfirmed.delete(frame.message?.body) ? cut() : pass());

  // Typed and sent from within the page, since a round trip for each would take minutes.
  await app.composer.evaluate(
    async (field, { texts, label }) => {
      const setValue = Object.getOwnPropertyDescriptor(HTMLTextAreaElement.prototype, 'value').set;
      const send = document.querySelector(`[aria-label="${label}"]`);
      for (const text of texts) {
        setValue.call(field, text);
        field.dispatchEvent(new Event('input', { bubbles: true }));
        do await new Promise(resolve => setTimeout(resolve));
        while (send.ariaDisabled === 'true');
        send.click();
      }
    },
    { texts: all, label: app.t('chat:send') },
  );

  // Only a standstill fails, so a slow machine has all the time that it needs. There an attempt can also time out.
  const retry = app.control(app.t('chat:delivery.failed'));
  for (let stored = 0; stored < all.length;) {
    const before = stored;
    await eventually(
      async () => {
        await pause(250);
        if (await retry.isVisible()) await retry.dispatchEvent('click');
        stored = (await chat.progress()).last_seq;
        return stored > before;
      },
      true,
      60_000,
    );
  }
  await app.seeMark(all.at(-1), 'sent');
  assert.deepEqual(await chat.bodies(), all);
  const drawn = await app.texts();
  assert.deepEqual(drawn, all.slice(-drawn.length));
  assert.deepEqual([...unsent, ...unconfirmed], [], 'every planned drop happened');
});
