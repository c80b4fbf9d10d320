import { enterRoom } from '@api/call-signalling';
import { mediaDevices, releaseStream } from '@device/webrtc';
import { patientSignal } from '#rules/sessions/call-signals.js';
import { sessionRefusals } from '#rules/sessions/refusals.js';
import { openPeerLink } from './peer-link';

const FRONT_CAMERA = { facingMode: 'user', width: 640, height: 480, frameRate: 24 };

/** The media interface (see placeholder-media.js) with real sound and picture, on a phone or in a browser. */
export function createWebRtcMedia({ withCamera, onChange, onClosed }) {
  const own = { muted: false, cameraOn: withCamera };
  let configuration;
  let localStream;
  let room;
  let link;
  let patientHasMedia = false;
  let left = false;

  function applyOwnState(change) {
    Object.assign(own, change);
    localStream?.getTracks().forEach(track => {
      track.enabled = track.kind === 'audio' ? !own.muted : own.cameraOn;
    });
    room?.signal({ kind: 'state', muted: own.muted, camera_on: own.cameraOn });
    onChange({ ...own });
  }

  function closeLink() {
    link?.close();
    link = null;
  }

  function leave() {
    left = true;
    closeLink();
    room?.leave();
    if (localStream) releaseStream(localStream);
    localStream = null;
    onChange({ localStream });
  }

  function close(reason) {
    leave();
    onClosed(reason);
  }

  function openLink() {
    closeLink();
    const onGiveUp = () => (patientHasMedia ? close('dropped') : closeLink());
    link = openPeerLink({ configuration, localStream, signal: room.signal, onChange, onGiveUp });
  }

  const isCurrent = signal => Boolean(link) && signal.link === link.id;
  const handlers = {
    ready(signal) {
      patientHasMedia = true;
      if (isCurrent(signal)) link.restartIce();
      else openLink();
    },
    answer: signal => isCurrent(signal) && link.takeAnswer(signal),
    candidate: signal => isCurrent(signal) && link.takeCandidate(signal),
    state: signal => onChange({ patientMuted: signal.muted, patientCameraOff: !signal.camera_on }),
  };

  function onSignal(data) {
    const signal = patientSignal.safeParse(data).data;
    if (signal) handlers[signal.kind](signal);
  }

  function onPeers(count) {
    // The seat may have passed to a device that sends nothing; `ready` says otherwise.
    patientHasMedia = false;
    if (count > 1) {
      applyOwnState();
      onChange({ phase: 'together' });
    } else {
      // Nobody sees or hears the provider while the screen says that the room is empty.
      closeLink();
      onChange({ phase: 'waiting', patientMuted: false, patientCameraOff: false });
    }
  }

  return {
    async join(token, peerConfiguration) {
      configuration = peerConfiguration;
      localStream = await mediaDevices
        .getUserMedia({ audio: true, video: withCamera && FRONT_CAMERA })
        .catch(() => Promise.reject(sessionRefusals.capture_failed()));
      if (left) return leave();
      applyOwnState();
      onChange({ localStream });
      const onReconnecting = () => onChange({ phase: 'reconnecting' });
      room = enterRoom(token, { onPeers, onSignal, onReconnecting, onClosed: close });
    },
    mute: muted => applyOwnState({ muted }),
    camera: cameraOn => applyOwnState({ cameraOn }),
    leave,
  };
}
