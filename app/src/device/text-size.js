import { useWindowDimensions } from 'react-native';
import { size } from '@theme';

/** A phone scales text by itself. */
export const scalingType = type => type;

/** True when the text is so large for the screen that little fits side by side. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= size.cramped;
}
