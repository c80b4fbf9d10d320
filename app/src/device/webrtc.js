import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';

export { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

/** Stopping a track only disables it here; releasing gives the camera and microphone back. */
export function releaseStream(stream) {
  stream.getTracks().forEach(track => track.stop());
  stream.release();
}

/** Fills its parent. Your `own` picture is mirrored, silent and on top; another is shown whole. */
export const StreamView = ({ stream, label, own = false }) => (
  <RTCView
    aria-label={label}
    streamURL={stream.toURL()}
    mirror={own}
    zOrder={own ? 1 : 0}
    objectFit={own ? 'cover' : 'contain'}
    style={StyleSheet.absoluteFill}
  />
);
