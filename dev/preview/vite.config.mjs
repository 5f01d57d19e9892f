import { defineConfig, transformWithOxc } from 'vite';

// Libraries' own browser builds use the .web.js extension.
const extensions = ['.web.js', '.mjs', '.js', '.json'];

const hasJsx = id =>
  id.endsWith('.js') &&
  (!id.includes('/node_modules/') ||
    id.includes('/react-native-raw-bottom-sheet/'));

const jsxPlugin = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform: (code, id) =>
    hasJsx(id.split('?')[0])
      ? transformWithOxc(code, id, { lang: 'jsx' })
      : null,
};

const server = {
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [jsxPlugin],
  define: {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
    'import.meta.env.API_PORT': JSON.stringify(process.env.API_PORT ?? '8000'),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // A dependency that is first discovered in the browser reloads the page,
    // so every start rescans and the imports that JSX adds are listed.
    force: true,
    include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    // Libraries' 'use client' directives have no meaning in the preview.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
  server,
  preview: server,
}));
