export { colors, tones } from './colors';
export { radius, shadows, size, space } from './metrics';
export { fonts, mostScale, typeScale } from './type';
