import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.tsx',
  '.web.ts',
  '.mjs',
  '.js',
  '.tsx',
  '.ts',
  '.json',
];

/** Reanimated and Gesture Handler ignore callbacks that this Babel plugin has not marked. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
    'process.env.EXPO_OS': '"web"',
  };
  // React Native libraries import names that react-native-web lacks, and never use them on the web.
  const rolldownOptions = { shimMissingExports: true, moduleTypes: { '.js': 'jsx' } } as const;

  return {
    base: '/preview/',
    plugins: [compileWorklets()],
    define,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        ...rolldownOptions,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      rolldownOptions: { ...rolldownOptions, checks: { moduleLevelDirective: false } },
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
    // Every path outside the preview goes to the API, which then needs no CORS rule for it.
    server: {
      strictPort: true,
      proxy: { '^/(?!preview/|\\?|$)': process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:3000' },
    },
  };
});
