import { I18nManager } from 'react-native';

/** I18nManager takes effect at the next launch; until then `directionProps` does the mirroring. */
export function applyDirection(direction) {
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
}

/** Props for a view whose children run in this direction. */
export const directionProps = (direction, style) => ({ style: [style, { direction }] });

/** React Native swaps a text's left and right under a right-to-left layout, so left means start. */
export const textAlignFor = align => ({ start: 'left', end: 'right', center: 'center' })[align];

export const textDirectionProps = () => ({});
