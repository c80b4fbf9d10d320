export function applyDirection(direction, language) {
  Object.assign(document.documentElement, { dir: direction, lang: language });
}

export const directionProps = (direction, style) => ({ dir: direction, style });

/** Sides are named outright, so that a patient's Arabic name lines up with its English neighbours. */
export function textAlignFor(align, direction) {
  if (align === 'center') return align;
  return (align === 'start') === (direction === 'ltr') ? 'left' : 'right';
}

export const textDirectionProps = direction => ({ dir: direction });
