import { createRequire } from 'node:module';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/preview');
const RENDERER_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('react-native-web/package.json'),
);

// The UI libraries ship their browser implementations as `.web.js` files, and some ship JSX in `.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /apps\/mobile\/src\/.*\.tsx?$/, code: 'react-native-reanimated' },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        presets: [['@babel/preset-typescript', { onlyRemoveTypeImports: true }]],
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

interface PreviewAddresses {
  apiUrl?: string;
  host?: string;
  port?: number;
}

/** The Vite configuration of the browser preview, which reaches the API through `/api`. */
export function createPreviewConfig({ apiUrl, host, port }: PreviewAddresses = {}): InlineConfig {
  const proxy = { '/api/': { target: apiUrl, ws: true, rewrite: (url: string) => url.replace('/api', '') } };
  return {
    configFile: false,
    logLevel: 'warn',
    root: PREVIEW_DIRECTORY,
    plugins: [workletsPlugin, react()],
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: { extensions: EXTENSIONS, alias: [{ find: /^react-native$/, replacement: RENDERER_DIRECTORY }] },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES } },
    server: { host, port, proxy },
    preview: { host, port, proxy },
    build: {
      outDir: path.join(REPOSITORY_DIRECTORY, 'build/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['index.html', 'app.html'].map((fileName) => path.join(PREVIEW_DIRECTORY, fileName)),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
