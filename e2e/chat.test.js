import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '#rules/files.js';
import { deliver, startChat } from '../server/test/chatting.js';
import { clinicForTests, SAMPLE_PDF } from '../server/test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';
import { openChatApp } from './support/chatting.js';
import { fillThread } from './support/long-thread.js';
import { eventually } from './support/waiting.js';

const clinic = clinicForTests();

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

function recordRequests(app, matches) {
  const urls = [];
  app.page.on('request', request => matches.test(request.url()) && urls.push(request.url()));
  return urls;
}

async function attach(app, buffer) {
  await app.tap(app.t('chat:attach'));
  await app.attach(buffer);
}

test('a provider with no bookings has no conversations, until the first one is made', async t => {
  const provider = await clinic.provider();
  const app = await openApp(clinic, { as: provider });
  t.after(app.close);
  await app.tab('Chats');
  await app.see('No conversations yet');
  await clinic.book(provider, { inMinutes: 3 * 24 * 60 });
  await app.see(app.t('chat:noMessages'));
});

for (const language of LANGUAGES) {
  test(`unread counts, search, days, directions and read marks (${language})`, async t => {
    const { app, chat } = await openChatApp(clinic, t, {
      language,
      async prepare({ provider, chat: omar }) {
        const ahmad = await startChat(clinic, provider, {
          patient: { full_name: 'أَحمد سالم' },
          inMinutes: 60,
        });
        await startChat(clinic, provider, {
          patient: { full_name: 'Sarah Whitfield-Montgomery of Al-Khobar' },
          inMinutes: 120,
        });
        await omar.patientSays('I slept through the night for the first time in weeks.');
        const socket = await clinic.socketOf(provider);
        await deliver(socket, omar.frame('Good news. Keep the diary going, and bring it on Sunday.'));
        await socket.close();
        await clinic.advance(24 * 3600);
        await ahmad.patientSays('هل يمكن تأجيل جلسة الخميس إلى الأسبوع القادم؟ سأكون مسافرًا.');
      },
    });
    const chatsTab = app.control(app.t('tabs.Chats'), 'tab').locator('..');
    await chatsTab.getByText('2').waitFor();
    await app.tab('Chats');
    await app.see('هل يمكن تأجيل');

    const requests = recordRequests(app, /chat-threads/);
    await chat.patientSays('هل الجرعة 25-50 mg عند اللزوم؟');
    await chatsTab.getByText('3').waitFor();
    assert.match(
      await app.page
        .getByRole('button', { name: /Omar|أَحمد/ })
        .first()
        .innerText(),
      /Omar[^]*الجرعة[^]*2/,
    );
    assert.deepEqual(requests, []);
    await app.picture('chats');

    await app.fill(app.t('chat:search'), 'احمد');
    await app.page.getByRole('button', { name: /^Omar Farouk/ }).waitFor({ state: 'detached' });
    await app.see('أَحمد سالم');
    await app.fill(app.t('chat:search'), '');

    await app.openChat();
    await eventually(async () => (await chat.progress()).provider_unread, 0);
    await app.control(app.t('chat:yesterday'), 'heading').waitFor();
    await app.control(app.t('chat:today'), 'heading').waitFor();
    await app.say('Yes, as needed.');
    await app.seeMark('Yes, as needed.', 'sent');
    await chat.patientReads();
    await app.seeMark('Yes, as needed.', 'read');

    const layouts = await app.page
      .getByTestId('message-text')
      .evaluateAll(nodes =>
        nodes.map(getComputedStyle).map(style => `${style.direction} ${style.textAlign}`),
      );
    assert.deepEqual(layouts, ['ltr left', 'rtl right', 'ltr left', 'ltr left']);
    assert.match((await app.texts())[2], /\u206625-50 mg\u2069/);
    await app.picture('chat');

    await app.tap(app.t('back'));
    await chatsTab.getByText('1').waitFor();
  });

  test(`attachments travel both ways, and one over 10 MB is refused before upload (${language})`, async t => {
    const { app, chat } = await openChatApp(clinic, t, { language });
    await app.openChat();
    await app.picture('chat-empty');
    const uploads = recordRequests(app, /\/files$/);
    await attach(app, Buffer.alloc(MAX_FILE_BYTES + 1));
    await app.page.getByRole('alert').getByText(/10/).waitFor();
    assert.deepEqual(uploads, []);

    const held = new Promise(resolve => app.page.route('**/files', resolve, { times: 1 }));
    await attach(app, SAMPLE_PDF);
    await app.control(app.t('chat:cancelUpload')).waitFor();
    assert.ok(await app.control(app.t('chat:send')).isDisabled());
    await app.picture('chat-uploading');
    await (await held).continue();
    await app.tap(app.t('chat:send'));
    await eventually(async () => (await chat.messages()).length, 1);
    const [sent] = await chat.messages();
    assert.deepEqual(await clinic.patientApp.get(sent.attachment_path), SAMPLE_PDF);

    const { path } = await clinic.patientApp.upload('attachment', PNG);
    await chat.patientSays('The box I was given', { attachment_path: path, attachment_name: 'box.png' });
    await app.see('The box I was given');
    await attach(app, SAMPLE_PDF);
    await app.control(app.t('chat:removeFile')).waitFor();
    await app.picture('chat-files');
    await app.tap(app.t('chat:openFile', { title: 'box.png' }));
    await app.page.frameLocator('iframe').locator('img, canvas').waitFor();
  });
}

test('a draft is kept, and a text over 2,000 characters is held whole until it is shortened', async t => {
  const { app, chat } = await openChatApp(clinic, t);
  await app.openChat();
  await app.composer.fill('Half a thought');
  await app.tap(app.t('back'));
  await app.openChat();
  assert.equal(await app.composer.inputValue(), 'Half a thought');

  // About what an open keyboard leaves of a small phone.
  await app.page.setViewportSize({ width: 320, height: 330 });
  await app.composer.fill('a'.repeat(2001));
  await app.see('2001 / 2000');
  await app.see(app.t('chat:tooLong'));
  assert.ok(await app.control(app.t('chat:send')).isDisabled());
  const send = await app.control(app.t('chat:send')).boundingBox();
  assert.ok(send.y + send.height <= 330 && send.x + send.width <= 320);
  await app.picture('chat-small');

  await app.say('a'.repeat(2000));
  await eventually(chat.bodies, ['a'.repeat(2000)]);
  assert.equal(await app.composer.inputValue(), '');
});

test('a thread of 10,000 messages opens on one page, and draws a bounded number as it scrolls', async t => {
  const { app, chat } = await openChatApp(clinic, t, {
    prepare: made => fillThread(clinic, made.chat, 10_000),
  });
  const pages = recordRequests(app, /before_seq/);
  await app.openChat();
  await app.see('Message 9990');
  await eventually(async () => (await chat.progress()).provider_unread, 0);
  assert.equal(pages.length, 0);
  assert.ok((await app.bubbles.count()) <= 50);

  await app.scrollBackTo(text => Number(text.split(' ')[1]) < 9700);
  assert.ok((await app.bubbles.count()) <= 100);
  assert.equal(new Set(pages).size, pages.length);

  await chat.patientSays('Are you there?');
  await app.control(app.t('chat:toNewest')).locator('..').getByText('1').waitFor();
  assert.equal((await chat.progress()).provider_unread, 1);
  await app.tap(app.t('chat:toNewest'));
  await app.see('Are you there?');
  await eventually(async () => (await chat.progress()).provider_unread, 0);
});
