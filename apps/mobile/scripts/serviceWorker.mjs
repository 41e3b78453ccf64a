// Lets the browser build open with no connection. Online, the page always comes from the server.
import { generateSW } from 'workbox-build';

await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,wasm,ttf}', 'assets/**/.pnpm/**/*.{wasm,ttf}'],
  globIgnores: [],
  swDest: 'dist/sw.js',
  maximumFileSizeToCacheInBytes: 10_000_000,
  directoryIndex: null,
  skipWaiting: true,
  clientsClaim: true,
  sourcemap: false,
  inlineWorkboxRuntime: true,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: { precacheFallback: { fallbackURL: '/index.html' } },
    },
  ],
});
