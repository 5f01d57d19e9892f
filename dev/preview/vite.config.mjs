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

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [jsxPlugin],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
  server: { port: Number(process.env.PREVIEW_PORT ?? 5173), strictPort: true },
}));
