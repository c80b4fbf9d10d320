import { enterRoom } from '@api/call-signalling';

/**
 * The media interface: `join(token)`, `mute(on)`, `camera(on)` and `leave()`, reporting through `onChange`.
 * This local version takes a real seat in the room, which the server times, but carries no sound or picture.
 */
export function createPlaceholderMedia({ onChange, onClosed }) {
  let room;
  return {
    join(token) {
      room = enterRoom(token, {
        onPeers: count => onChange({ phase: count > 1 ? 'together' : 'waiting' }),
        onSignal() {},
        onReconnecting: () => onChange({ phase: 'reconnecting' }),
        onClosed,
      });
    },
    mute: muted => onChange({ muted }),
    camera: cameraOn => onChange({ cameraOn }),
    leave: () => room?.leave(),
  };
}
