import { encode } from 'uqr';

// Scoring all eight masks is most of the encoder's time. It guards against regular data, and ours is mostly random.
const OPTIONS = { ecc: 'M', border: 4, maskPattern: 2 };

/** SVG with one stroke for each run of dark modules, a fifth of the drawing that a square for each would be. */
export function qrCodeOf(text) {
  const { data: rows, size } = encode(text, OPTIONS);
  let path = '';
  rows.forEach((row, y) => {
    for (let x = row.indexOf(true); x >= 0;) {
      const end = row.indexOf(false, x);
      path += `M${x} ${y + 0.5}H${end}`;
      x = row.indexOf(true, end);
    }
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"><path fill="#fff" d="M0 0H${size}V${size}H0z"/><path fill="none" stroke="#000" d="${path}"/></svg>`;
}
