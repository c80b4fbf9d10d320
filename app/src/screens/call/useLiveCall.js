import { useEffect, useState } from 'react';
import { toFailure } from '@api/failure';
import { fetchRoomToken } from '@api/services/calls';
import { useAccount } from '@store/account';
import { createPlaceholderMedia } from './placeholder-media';

/** Holds the call for as long as the caller is mounted. `closed` says why it stopped, and `failure` why it never began. */
export function useLiveCall(sessionId, withCamera) {
  const [state, setState] = useState({ phase: 'connecting', muted: false, cameraOn: withCamera });
  const [media] = useState(() => {
    const onChange = change => setState(current => ({ ...current, ...change }));
    return createPlaceholderMedia({ onChange, onClosed: closed => onChange({ closed }) });
  });

  useEffect(() => {
    let mounted = true;
    useAccount.setState({ inCall: true });
    media.camera(withCamera);
    fetchRoomToken(sessionId).then(
      token => mounted && media.join(token),
      error => setState(current => ({ ...current, failure: toFailure(error) })),
    );
    return () => {
      mounted = false;
      media.leave();
      useAccount.setState({ inCall: false });
    };
  }, [media, sessionId, withCamera]);

  return { ...state, media };
}
