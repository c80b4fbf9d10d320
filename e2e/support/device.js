// What the app has stored on the device.
import { createDecipheriv } from 'node:crypto';
import { eventually } from './waiting.js';

const NONCE = 12;
const TAG = 16;

export const storageOf = app => app.page.evaluate(() => ({ ...localStorage }));

function unseal(sealedHex, keyHex) {
  const sealed = Buffer.from(sealedHex, 'hex');
  const cipher = createDecipheriv('aes-256-gcm', Buffer.from(keyHex, 'hex'), sealed.subarray(0, NONCE));
  cipher.setAuthTag(sealed.subarray(-TAG));
  return Buffer.concat([cipher.update(sealed.subarray(NONCE, -TAG)), cipher.final()]).toString();
}

/** The account's item `name`, opened with its key. */
export async function readStored(app, account, name) {
  const storage = await storageOf(app);
  const sealed = storage[`private.1.${account.id}.${name}`];
  return sealed && unseal(sealed, storage[`keychain.storage-key.${account.id}`]);
}

/** Waits until the item holds each of `texts`. */
export const waitUntilStored = (app, account, name, ...texts) =>
  eventually(async () => {
    const stored = await readStored(app, account, name);
    return texts.filter(text => stored?.includes(text));
  }, texts);
