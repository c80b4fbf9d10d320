import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { useAccount } from '@store/account';
import { setOnline } from '@store/connection';
import { dropDraft, keepDraft } from '@store/drafts';
import { openPrivateStorage } from '@store/private-storage';
import { switchPrivateStores } from '@store/private-stores';
import { SECOND } from '#rules/time.js';
import { EchoSocket } from '../../test/echo-socket';
import { defineDelivery, discard, enqueue, hasUnsentWork, keepDelivering, retry } from './outbox';
import { exchangeFrames, keepSocketOpen } from './socket';

jest.mock('./tokens', () => ({ currentToken: async () => 'token' }));
jest.useFakeTimers();

defineDelivery('echo', ({ id }) =>
  exchangeFrames({ type: 'message.send', id }, 'message.new', ({ message }) => message.id === id),
);

const pass = seconds => jest.advanceTimersByTimeAsync(seconds * SECOND);
const queue = (id, lane = 'one') => enqueue({ id, kind: 'echo', lane, payload: { body: 'Stop A' } });
const arrivals = () => EchoSocket.received.filter(frame => frame.id).map(frame => frame.id);
const onDisk = async () => JSON.parse(await useAccount.getState().storage.getItem('outbox')).items;

function refuse(id, code) {
  EchoSocket.answer = frame => (frame.id === id ? { type: 'error', id, code } : EchoSocket.echo(frame));
}

function setLink(up) {
  EchoSocket.reachable = up;
  setOnline(up);
}

let stops = [];
async function launch(accountId) {
  stops.forEach(stop => stop());
  const storage = await openPrivateStorage(accountId);
  await switchPrivateStores(storage);
  useAccount.setState({ storage, lapsed: false });
  stops = [keepSocketOpen(), keepDelivering()];
  await pass(1);
}

beforeEach(async () => {
  await switchPrivateStores(null);
  await AsyncStorage.clear();
  EchoSocket.install();
  jest
    .spyOn(axios, 'get')
    .mockImplementation(() =>
      EchoSocket.reachable ? Promise.resolve({ data: { status: 'ok' } }) : Promise.reject(new Error()),
    );
  setOnline(true);
  await launch('amal');
});

test('offline, items stay "sending" through a relaunch, then go once and in order', async () => {
  setLink(false);
  await Promise.all([queue('a'), queue('b'), queue('a')]);
  await pass(600);
  expect(await onDisk()).toMatchObject(['a', 'b'].map(id => ({ id, status: 'sending', attempts: 0 })));

  await launch('amal');
  setLink(true);
  await pass(1);
  expect(arrivals()).toEqual(['a', 'b']);
  expect(await onDisk()).toEqual([]);
});

test('an attempt on a link that died unnoticed does not count', async () => {
  EchoSocket.reachable = false;
  await queue('a');
  await pass(600);
  expect(await onDisk()).toMatchObject([{ status: 'sending', attempts: 0 }]);
});

test('three attempts fail an item, which holds up only its own lane until it is retried', async () => {
  refuse('a', 'server_error');
  await Promise.all([queue('a'), queue('b'), queue('c', 'two')]);
  await pass(60);
  expect(arrivals()).toEqual(['a', 'c', 'a', 'a']);
  expect(await onDisk()).toMatchObject([{ status: 'failed' }, { status: 'sending' }]);

  EchoSocket.answer = EchoSocket.echo;
  await retry('a');
  await pass(1);
  expect(arrivals().slice(4)).toEqual(['a', 'b']);
});

test('a refusal fails at once, and discarding frees the lane', async () => {
  refuse('a', 'not_found');
  await Promise.all([queue('a'), queue('b')]);
  await pass(60);
  expect((await onDisk())[0].failure).toMatchObject({ code: 'not_found', refused: true });
  await discard('a');
  await pass(1);
  expect(arrivals()).toEqual(['a', 'b']);
});

test('a 401 drops nothing, and only the same account resumes', async () => {
  refuse('a', 'not_signed_in');
  await queue('a');
  await pass(10);
  useAccount.setState({ lapsed: true });
  await pass(10);
  expect(await onDisk()).toMatchObject([{ status: 'sending', attempts: 0 }]);

  EchoSocket.install();
  await launch('badr');
  await pass(60);
  expect([arrivals(), hasUnsentWork()]).toEqual([[], false]);
  await launch('amal');
  expect(arrivals()).toEqual(['a']);
});

test('an item that cannot be saved is refused', async () => {
  setLink(false);
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await expect(queue('a')).rejects.toThrow('Disk full');
  expect(hasUnsentWork()).toBe(false);
});

test('a draft is unsent work', async () => {
  keepDraft('note.1', { text: 'Calm' });
  expect(hasUnsentWork()).toBe(true);
  await dropDraft('note.1');
  expect(hasUnsentWork()).toBe(false);
});
