import axios from 'axios';
import { isOnline, setOnline } from '@store/connection';
import { SECOND } from '#rules/time.js';
import { EchoSocket } from '../../test/echo-socket';
import { queryClient } from './queries';
import { exchangeFrames, keepSocketOpen, onFrame, sendFrame } from './socket';

jest.mock('./tokens', () => ({ currentToken: async ({ refused }) => (refused ? 'renewed' : 'first') }));
jest.useFakeTimers();

const pass = seconds => jest.advanceTimersByTimeAsync(seconds * SECOND);
const exchange = id =>
  exchangeFrames({ type: 'message.send', id }, 'message.new', ({ message }) => message.id === id).catch(
    failure => failure,
  );

let stop;
beforeEach(async () => {
  EchoSocket.install();
  jest
    .spyOn(axios, 'get')
    .mockImplementation(() =>
      EchoSocket.reachable ? Promise.resolve({ data: { status: 'ok' } }) : Promise.reject(new Error()),
    );
  setOnline(true);
  stop = keepSocketOpen();
  await pass(1);
});
afterEach(() => stop());

test('a listener hears its frames until it stops', async () => {
  const heard = [];
  const stopListening = onFrame('message.new', ({ message }) => heard.push(message.id));
  expect(sendFrame({ type: 'message.send', id: 'a' })).toBe(true);
  await pass(1);
  stopListening();
  sendFrame({ type: 'message.send', id: 'b' });
  await pass(1);
  expect(heard).toEqual(['a']);
});

test('a healthy socket stays open, and its heartbeats refetch nothing', async () => {
  const refetch = jest.spyOn(queryClient, 'invalidateQueries').mockClear();
  await pass(120);
  expect(EchoSocket.opened).toHaveLength(1);
  expect(refetch).not.toHaveBeenCalled();
});

test('a half-open socket means offline, and reconnecting catches up', async () => {
  const refetch = jest.spyOn(queryClient, 'invalidateQueries').mockClear();
  EchoSocket.reachable = false;
  await pass(26);
  expect(isOnline()).toBe(false);
  expect(sendFrame({ type: 'message.read' })).toBe(false);

  await pass(120);
  expect(EchoSocket.opened.length).toBeLessThan(25);
  EchoSocket.reachable = true;
  setOnline(true);
  await pass(0.01);
  expect(sendFrame({ type: 'message.read' })).toBe(true);
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a refused token is renewed on the same socket', async () => {
  EchoSocket.latest.push({ type: 'error', code: 'not_signed_in' });
  await pass(1);
  expect(EchoSocket.received.map(frame => frame.token)).toEqual(['first', 'renewed']);
  expect(EchoSocket.opened).toHaveLength(1);
});

test('an exchange waits for the socket to return', async () => {
  EchoSocket.latest.onclose();
  const receipt = exchange('a');
  await pass(1);
  expect(await receipt).toMatchObject({ message: { id: 'a' } });
});

test.each([
  ['not_found', false],
  ['thread_closed', false],
  ['too_fast', true],
  ['server_error', true],
])('an exchange answered with %s is temporary: %s', async (code, isTemporary) => {
  EchoSocket.answer = ({ id }) => ({ type: 'error', id, code, message: 'No' });
  const failure = exchange('a');
  await pass(1);
  expect(await failure).toMatchObject({ code, message: 'No', isTemporary });
});

test("a frame that waits is never sent on the next account's socket", async () => {
  EchoSocket.latest.onclose();
  const failure = exchange('a');
  stop();
  await pass(0);
  stop = keepSocketOpen();
  await pass(1);
  expect(await failure).toMatchObject({ code: 'no_connection' });
  expect(EchoSocket.received.map(frame => frame.type)).toEqual(['auth', 'auth']);
});
