import react from '@vitejs/plugin-react'
import path from 'node:path'
import { defineConfig } from 'vite'

const DEV_DIRECTORY = import.meta.dirname
const PAGES = ['index.html', 'phone.html'].map(name => path.join(DEV_DIRECTORY, name))

// The libraries' own browser implementations come first. The app has none.
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.jsx', '.ts', '.tsx', '.json']

// Skia requires this Flow file only to load bundled images, which the app does not draw.
const UNUSED_MODULES = ['react-native/Libraries/Image/AssetRegistry']

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') }
  return {
    root: DEV_DIRECTORY,
    cacheDir: path.join(DEV_DIRECTORY, '../.cache/vite'),
    plugins: [react()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS
    },
    optimizeDeps: {
      rolldownOptions: {
        external: UNUSED_MODULES,
        resolve: { extensions: EXTENSIONS },
        transform: { define }
      }
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
    build: {
      outDir: path.join(DEV_DIRECTORY, '../.cache/web'),
      emptyOutDir: true,
      rolldownOptions: { input: PAGES, external: UNUSED_MODULES }
    }
  }
})
