// Two pages in one call, and what really arrives at each.
import { setTimeout as pause } from 'node:timers/promises';

/** Keeps each page's peer connections and captured tracks where a test can read them. */
export const watchMedia = browser =>
  browser.addInitScript(() => {
    window.connections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.connections.push(this);
      }
    };
    window.captured = [];
    const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async constraints => {
      const stream = await capture(constraints);
      window.captured.push(...stream.getTracks());
      return stream;
    };
  });

/** Opens the demo's patient page beside the app, and joins. */
export async function joinFromPatientPage(clinic, app, session) {
  const page = await app.page.context().newPage();
  page.setDefaultTimeout(20_000);
  page.on('pageerror', error => console.error(error));
  await page.goto(`${clinic.url}/demo/call.html?session=${session.id}`);
  await page.locator(`option[value="${session.id}"]`).waitFor({ state: 'attached' });
  await page.getByRole('button', { name: 'Join' }).click();
  return page;
}

export async function until(what, holds) {
  const deadline = Date.now() + 45_000;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await pause(100);
  }
}

export const statsOf = page =>
  page.evaluate(async () => [...((await window.connections.at(-1)?.getStats())?.values() ?? [])]);

const arrived = async (page, kind) =>
  (await statsOf(page)).find(report => report.type === 'inbound-rtp' && report.kind === kind) ?? {};

/** How bright the other side's picture is on screen, from 0 to 255. */
const brightnessOn = page =>
  page.evaluate(() => {
    const video = [...document.querySelectorAll('video')].find(({ muted }) => !muted);
    if (!video?.videoWidth) return NaN;
    const canvas = new OffscreenCanvas(8, 8).getContext('2d');
    canvas.drawImage(video, 0, 0, 8, 8);
    const colours = canvas.getImageData(0, 0, 8, 8).data.filter((value, index) => index % 4 < 3);
    return colours.reduce((sum, value) => sum + value) / colours.length;
  });

/** Waits until new frames are decoded and drawn. */
export async function seesPicture(page) {
  let fewest = Infinity;
  await until('a moving picture', async () => {
    const { framesDecoded = 0 } = await arrived(page, 'video');
    fewest = Math.min(fewest, framesDecoded);
    return framesDecoded >= fewest + 3 && (await brightnessOn(page)) > 20;
  });
}

export const seesBlack = page => until('a black picture', async () => (await brightnessOn(page)) < 5);

/** The loudness of the next two seconds of sound to arrive. The fake microphone beeps more often than that. */
async function energyOn(page) {
  const sound = async () => ({
    totalAudioEnergy: 0,
    totalSamplesDuration: 0,
    ...(await arrived(page, 'audio')),
  });
  const start = await sound();
  await until(
    'sound to play',
    async () => (await sound()).totalSamplesDuration > start.totalSamplesDuration + 2,
  );
  return (await sound()).totalAudioEnergy - start.totalAudioEnergy;
}

const SILENCE = 1e-5;

export const hearsSound = page => until('sound', async () => (await energyOn(page)) > SILENCE);

export const hearsSilence = page => until('silence', async () => (await energyOn(page)) < SILENCE);

export const releasesDevices = page =>
  page.waitForFunction(
    () => window.captured.length > 0 && window.captured.every(track => track.readyState === 'ended'),
  );

/** Stands between a page and the server's sockets. Its `state` is `up`, `cut` (closed and refused) or `silent`. */
export async function tapLine(page) {
  const sockets = [];
  let state = 'up';
  await page.routeWebSocket(/\/ws$/, socket => {
    if (state === 'cut') return socket.close();
    const server = socket.connectToServer();
    socket.onMessage(frame => state === 'up' && server.send(frame));
    server.onMessage(frame => state === 'up' && socket.send(frame));
    // On a silent line, the server does not learn that the page has given a socket up.
    socket.onClose(() => state === 'silent' || server.close());
    sockets.push(socket, server);
  });
  return async next => {
    state = next;
    if (state === 'cut') await Promise.all(sockets.splice(0).map(socket => socket.close()));
  };
}
