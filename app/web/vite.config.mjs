import { defineConfig, transformWithOxc } from 'vite';
import aliases from '../aliases.js';

const extensions = ['.web.js', '.js', '.mjs', '.json'];

// React Native keeps JSX in .js files.
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, file) =>
    /\/app\/(src|web)\/.*\.js$/.test(file)
      ? transformWithOxc(code, file, { lang: 'jsx', jsx: { runtime: 'automatic' } })
      : null,
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/app/',
  plugins: [jsxInJs],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    extensions,
    alias: [
      ...Object.entries(aliases).map(([find, replacement]) => ({ find, replacement })),
      { find: /^react-native$/, replacement: 'react-native-web' },
      // Its ES build is a second copy, which the Arabic locale would not reach.
      { find: /^moment$/, replacement: 'moment/moment.js' },
    ],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } } },
  build: {
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
  server: { proxy: { '^/(?!app/)': { target: 'http://127.0.0.1:4000', ws: true } } },
}));
