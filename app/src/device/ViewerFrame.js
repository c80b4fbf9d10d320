import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { SECOND } from '#rules/time.js';

// The page's script runs before it has loaded. A WebView too old to parse it reports no error.
const READY_WITHIN = 5 * SECOND;

/** Loads the viewer page, and sends it `message` once it is ready. `onOutcome` gets `drawn` or `failed`. */
export function ViewerFrame({ url, title, message, onOutcome }) {
  const frame = useRef(null);
  const [loaded, setLoaded] = useState(false);
  const [ready, setReady] = useState(false);
  const fail = () => onOutcome('failed');

  useEffect(() => {
    if (!loaded || ready) return;
    const silence = setTimeout(() => onOutcome('failed'), READY_WITHIN);
    return () => clearTimeout(silence);
  }, [loaded, ready, onOutcome]);

  function receive({ nativeEvent: { data } }) {
    if (data !== 'ready') return onOutcome(data);
    setReady(true);
    frame.current.postMessage(message);
  }

  return (
    <WebView
      ref={frame}
      aria-label={title}
      source={{ uri: url }}
      // Whatever page says `ready` gets the document, so no other page may load.
      onShouldStartLoadWithRequest={request => request.url === url}
      nestedScrollEnabled
      onLoad={() => setLoaded(true)}
      onMessage={receive}
      onError={fail}
      onHttpError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: 'transparent' } });
