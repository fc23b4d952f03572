import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createPdfEndpoint } from './server/pdfEndpoint.mts';

const { transformAsync } = createRequire(import.meta.url)('@babel/core');

const { port = process.env.PREVIEW_PORT ?? '5173' } = parseArgs({
  options: { port: { type: 'string' } },
  strict: false,
}).values;

/** `.web.js` selects the libraries' own browser builds. The app has none. */
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Runs the same worklets plugin as babel.config.js. */
function createWorkletsPlugin(pathPattern: RegExp) {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: pathPattern,
        code: /['"]worklet['"]|useAnimated|useDerivedValue|react-native-(reanimated|gesture-handler)/,
      },
      async handler(source: string, filename: string) {
        const { code, map } = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code, map };
      },
    },
  };
}

const libraryWorkletsPlugin = createWorkletsPlugin(
  /react-native-(gesture-handler|keyboard-controller)\/.*\.js$/,
);

export default defineConfig({
  root: import.meta.dirname,
  // Servers on different ports must not rewrite each other's dependencies.
  cacheDir: `../node_modules/.vite/${port}`,
  plugins: [
    react(),
    createWorkletsPlugin(/^(?!.*node_modules).*\/src\/.*\.tsx?$/),
    { ...libraryWorkletsPlugin, apply: 'build' },
    createPdfEndpoint(),
  ],
  build: {
    outDir: `../build/preview-${port}`,
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: {
    // A string would also match Skia's `react-native/Libraries/…` import.
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    // A dependency that Vite discovers late reloads the page.
    include: [
      '@cantoo/pdf-lib',
      '@noble/hashes/scrypt.js',
      '@react-native-vector-icons/ionicons/static',
      '@react-navigation/bottom-tabs',
      '@react-navigation/native',
      '@react-navigation/native-stack',
      '@shopify/flash-list',
      '@shopify/react-native-skia',
      '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb',
      '@tanstack/react-query',
      'async-mutex',
      'i18next',
      'intl-pluralrules',
      'pdfjs-dist',
      'react-dom/client',
      'react-error-boundary',
      'react-i18next',
      'react-native',
      'react-native-gesture-handler',
      'react-native-keyboard-controller',
      'react-native-reanimated',
      'react-native-safe-area-context',
      'react-native-screens',
      'react-native-svg',
      'react-native-uuid',
      'react-native-worklets',
      'sql.js',
      'zod',
      'zustand',
      'zustand/react/shallow',
      'zustand/vanilla',
    ],
    rolldownOptions: {
      resolve: { extensions },
      plugins: [libraryWorkletsPlugin],
    },
  },
  server: {
    // OPFS and WebCrypto need a secure context, which a LAN address is not.
    host: '127.0.0.1',
    port: Number(port),
    strictPort: true,
  },
  preview: { port: Number(port) },
});
