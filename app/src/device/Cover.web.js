import { useLayoutEffect, useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

/** The app and each sheet are children of the body. Hidden, they are out of reach of Find and screen readers. */
function HidingTheRest({ children }) {
  const own = useRef();
  useLayoutEffect(() => {
    const others = [...document.body.children].filter(element => !element.contains(own.current));
    const setVisibility = value => others.forEach(element => (element.style.visibility = value));
    setVisibility('hidden');
    return () => setVisibility('');
  }, []);
  return (
    <View ref={own} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

export const Cover = ({ label, children }) => (
  <Modal aria-label={label}>
    <HidingTheRest>{children}</HidingTheRest>
  </Modal>
);
