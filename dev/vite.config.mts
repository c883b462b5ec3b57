import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const ROOT_DIRECTORY = join(import.meta.dirname, 'preview');

// Libraries ship their browser variants as .web files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

/** Runs the worklets Babel plugin, which records the closure variables that Reanimated's hooks subscribe to. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        // The sheet library's dependency arrays are incomplete: without the plugin a sheet ignores a resize.
        id: { include: /\.tsx?$|@gorhom\/bottom-sheet\/.*\.js$/ },
        code: /\buse(Animated[A-Z]\w+|DerivedValue)\(|['"]worklet['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig({
  root: ROOT_DIRECTORY,
  plugins: [createWorkletsPlugin(), react()],
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      resolve: { extensions },
      moduleTypes,
    },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(page =>
        join(ROOT_DIRECTORY, page),
      ),
      moduleTypes,
    },
  },
  server: { host: '127.0.0.1' },
});
