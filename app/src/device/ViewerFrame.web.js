import { useEffect, useRef } from 'react';

const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 };

export function ViewerFrame({ url, title, message, onOutcome }) {
  const frame = useRef(null);

  useEffect(() => {
    function receive({ source, data }) {
      if (source !== frame.current?.contentWindow) return;
      if (data === 'ready') source.postMessage(message, window.origin);
      else onOutcome(data);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [message, onOutcome]);

  return <iframe ref={frame} src={url} title={title} style={FILL} />;
}
