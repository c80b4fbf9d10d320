import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

/** Loads the viewer page, and sends it `message` once it is ready. `onOutcome` gets `drawn` or `failed`. */
export function ViewerFrame({ url, title, message, onOutcome }) {
  const frame = useRef(null);
  const fail = () => onOutcome('failed');
  const receive = ({ nativeEvent: { data } }) =>
    data === 'ready' ? frame.current.postMessage(message) : onOutcome(data);

  return (
    <WebView
      ref={frame}
      aria-label={title}
      source={{ uri: url }}
      nestedScrollEnabled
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
