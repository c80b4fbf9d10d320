import { View } from 'react-native';

/** Calls `onActivity` on each touch or edit inside it, in sheets too. Typing is no touch, but its event bubbles. */
export const ActivityArea = ({ onActivity, ...props }) => (
  <View onTouchStart={onActivity} onChange={onActivity} {...props} />
);
