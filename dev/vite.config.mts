import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

const resolvePath = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

/** The `.web` extensions select UI libraries' own web renderers. The app has no such file. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Some React Native libraries publish JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** The plugins of babel.config.js that change how the app runs. Without the second, `useAnimatedStyle` never updates. */
const babelPlugin: Plugin = {
  name: 'babel',
  enforce: 'pre',
  async transform(code, filename) {
    const isAppSource =
      /\.tsx?$/.test(filename) && !filename.includes('node_modules');
    if (!isAppSource) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {
        plugins: filename.endsWith('x')
          ? ['typescript', 'jsx']
          : ['typescript'],
      },
      plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  plugins: [babelPlugin, react({ jsxImportSource: 'nativewind' })],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    // The dependency scan does not see the import that the React Compiler adds.
    include: ['react/compiler-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  css: {
    postcss: { plugins: [tailwindcss(resolvePath('../tailwind.config.js'))] },
  },
  server: { port: 5173, strictPort: true },
  build: {
    outDir: resolvePath('../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4_000,
    rolldownOptions: {
      moduleTypes,
      input: [resolvePath('index.html'), resolvePath('baseline.html')],
    },
  },
}));
