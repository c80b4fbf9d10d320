import { mediaDevices, releaseStream } from './webrtc';

/** A page can ask only by capturing. */
async function tryCapture(constraints) {
  try {
    releaseStream(await mediaDevices.getUserMedia(constraints));
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}

/** A refusal is read first, since a missing device would hide it. */
async function accessTo(name, constraints) {
  const standing = await navigator.permissions.query({ name }).catch(() => null);
  return standing?.state === 'denied' ? 'denied' : tryCapture(constraints);
}

export async function askCallPermissions() {
  if ((await tryCapture({ audio: true, video: true })) === 'granted')
    return { camera: 'granted', microphone: 'granted' };
  return {
    microphone: await accessTo('microphone', { audio: true }),
    camera: await accessTo('camera', { video: true }),
  };
}

// A page cannot open the browser's settings.
export const showPermissionSettings = null;
