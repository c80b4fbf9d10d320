import { useEffect } from 'react';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Lies over everything, open sheets included, and leaves what is beneath as it was. */
export function Cover({ children }) {
  useEffect(() => Keyboard.dismiss(), []);
  // iOS will not present a second modal beside one that is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}
