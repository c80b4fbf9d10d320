import { enterRoom } from '@api/call-signalling';

/**
 * The media interface: `join(token)`, `mute(on)`, `camera(on)` and `leave()`, reporting through `onChange`.
 * This version takes a real seat in the room, which the server times, but carries no sound or picture.
 */
export function createPlaceholderMedia({ onChange, onClosed }) {
  let leaveRoom;
  return {
    join(token) {
      leaveRoom = enterRoom(token, {
        onPeers: count => onChange({ phase: count > 1 ? 'together' : 'waiting' }),
        onReconnecting: () => onChange({ phase: 'reconnecting' }),
        onClosed,
      });
    },
    mute: muted => onChange({ muted }),
    camera: cameraOn => onChange({ cameraOn }),
    leave: () => leaveRoom?.(),
  };
}
