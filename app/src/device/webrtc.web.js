import { useEffect, useRef } from 'react';

export const { mediaDevices } = navigator;
export const { RTCPeerConnection } = window;

export const releaseStream = stream => stream.getTracks().forEach(track => track.stop());

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' };
const MIRROR = { ...FILL, objectFit: 'cover', transform: 'scaleX(-1)' };

/** In a browser this also plays the stream's sound. */
export function StreamView({ stream, label, own = false }) {
  const video = useRef(null);
  useEffect(() => {
    video.current.srcObject = stream;
  }, [stream]);
  return (
    <video ref={video} aria-label={label} autoPlay playsInline muted={own} style={own ? MIRROR : FILL} />
  );
}
