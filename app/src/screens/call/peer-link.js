import { v4 as uuid } from 'uuid';
import { RTCPeerConnection } from '@device/webrtc';
import { RETRY_CALL_FOR } from '#rules/sessions/call-time.js';
import { SECOND } from '#rules/time.js';

const OFFER_AGAIN_EVERY = 10 * SECOND;

/**
 * One peer connection to the patient, from the side that offers (see rules/sessions/call-signals.js).
 * It restarts ICE until media flows, and calls `onGiveUp` when that has taken too long.
 */
export function openPeerLink({ configuration, localStream, signal, onChange, onGiveUp }) {
  const id = uuid();
  const connection = new RTCPeerConnection(configuration);
  let round = 0;
  let steps = Promise.resolve();
  let offers;
  let deadline;
  let closed = false;

  // Steps run one at a time. One that fails, such as a stale candidate, is made good by the next offer.
  function queue(step) {
    steps = steps.then(() => closed || step()).catch(() => {});
  }

  const offer = () =>
    queue(async () => {
      const description = await connection.createOffer({ iceRestart: round > 0 });
      if (closed) return;
      // Sent before it is applied, so that no candidate overtakes it.
      signal({ kind: 'offer', link: id, round: ++round, sdp: description.sdp });
      await connection.setLocalDescription(description);
    });

  function keepOffering() {
    if (deadline) return;
    deadline = setTimeout(onGiveUp, RETRY_CALL_FOR);
    offers = setInterval(offer, OFFER_AGAIN_EVERY);
    offer();
    onChange({ linking: true });
  }

  function stopOffering() {
    clearInterval(offers);
    clearTimeout(deadline);
    deadline = undefined;
    onChange({ linking: false });
  }

  connection.onicecandidate = ({ candidate }) =>
    candidate && signal({ kind: 'candidate', link: id, candidate: candidate.toJSON() });
  connection.ontrack = ({ streams: [remoteStream] }) => onChange({ remoteStream });
  connection.onconnectionstatechange = () => {
    if (connection.connectionState === 'connected') stopOffering();
    else if (['disconnected', 'failed'].includes(connection.connectionState)) keepOffering();
  };

  localStream.getTracks().forEach(track => connection.addTrack(track, localStream));
  // With audio only, the patient can still be seen.
  if (localStream.getVideoTracks().length === 0)
    connection.addTransceiver('video', { direction: 'recvonly' });
  keepOffering();

  return {
    id,
    restartIce: offer,
    takeAnswer: answer =>
      queue(
        () => answer.round === round && connection.setRemoteDescription({ type: 'answer', sdp: answer.sdp }),
      ),
    takeCandidate: ({ candidate }) => queue(() => connection.addIceCandidate(candidate)),
    close() {
      closed = true;
      stopOffering();
      connection.onicecandidate = connection.ontrack = connection.onconnectionstatechange = null;
      connection.close();
      onChange({ remoteStream: null });
    },
  };
}
