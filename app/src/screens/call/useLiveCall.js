import { useEffect, useState } from 'react';
import { toFailure } from '@api/failure';
import { fetchRoomPass } from '@api/services/calls';
import { startCallAudio } from '@device/call-audio';
import { useAccount } from '@store/account';
import { createPlaceholderMedia } from './placeholder-media';
import { createWebRtcMedia } from './webrtc-media';

/**
 * Holds the call until `hangUp()`, or the caller unmounts. `feed` is `video`, `audio` or `placeholder`.
 * `closed` says why it stopped, and `failure` why it never began.
 */
export function useLiveCall(sessionId, feed) {
  const withCamera = feed === 'video';
  const [state, setState] = useState({ phase: 'connecting', muted: false, cameraOn: withCamera });
  const [hungUp, setHungUp] = useState(false);
  const [media] = useState(() => {
    const onChange = change => setState(current => ({ ...current, ...change }));
    const createMedia = feed === 'placeholder' ? createPlaceholderMedia : createWebRtcMedia;
    return createMedia({ withCamera, onChange, onClosed: closed => onChange({ closed }) });
  });

  useEffect(() => {
    useAccount.setState({ inCall: true });
    return () => useAccount.setState({ inCall: false });
  }, []);

  useEffect(() => {
    if (hungUp) return;
    let wanted = true;
    const stopCallAudio = startCallAudio();
    const join = pass =>
      media.join(pass.token, { iceServers: pass.ice_servers, iceTransportPolicy: pass.ice_transport_policy });
    fetchRoomPass(sessionId)
      .then(pass => wanted && join(pass))
      .catch(error => wanted && setState(current => ({ ...current, failure: toFailure(error) })));
    return () => {
      wanted = false;
      media.leave();
      stopCallAudio();
    };
  }, [media, sessionId, hungUp]);

  return { ...state, ...(hungUp && { phase: 'ending' }), media, hangUp: () => setHungUp(true) };
}
