// Takes away what Node and browsers have but Hermes and React Native lack, so that using it fails here too.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

const LACKING = [
  [global, ['structuredClone', 'TextDecoder', 'ReadableStream', 'WebAssembly']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Intl, ['supportedValuesOf']],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Array.prototype, ['toSorted']],
];
for (const [owner, names] of LACKING) {
  for (const name of names) Object.defineProperty(owner, name, { value: undefined, writable: true });
}

// react-native-get-random-values gives this one function.
const getRandomValues = crypto.getRandomValues.bind(crypto);
Object.defineProperty(global, 'crypto', { value: { getRandomValues } });
Object.assign(global, { AbortController, AbortSignal });
