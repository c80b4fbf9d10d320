import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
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

// pdf.js fetches these by name: decoders for scanned pages, and the fonts that a PDF may leave out.
const pdfjsData = {
  name: 'pdfjs-data',
  generateBundle() {
    const root = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
    for (const folder of ['wasm', 'standard_fonts']) {
      for (const name of readdirSync(path.join(root, folder))) {
        const source = readFileSync(path.join(root, folder, name));
        this.emitFile({ type: 'asset', fileName: `pdfjs/${folder}/${name}`, source });
      }
    }
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/app/',
  plugins: [jsxInJs, pdfjsData],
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
    rolldownOptions: {
      input: ['index.html', 'viewer.html'].map(page => path.join(import.meta.dirname, page)),
      checks: { moduleLevelDirective: false },
    },
  },
  server: { proxy: { '^/(?!app/)': { target: 'http://127.0.0.1:4000', ws: true } } },
}));
