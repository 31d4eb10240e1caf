// Exports the app to dist/ as an installable web app.
import { spawnSync } from 'node:child_process';
import { generateSW } from 'workbox-build';

const { status } = spawnSync('expo', ['export', '--platform', 'web', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});
if (status !== 0) process.exit(status ?? 1);

const { warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,ttf,png,svg,webmanifest}'],
  // In place of the default, which would skip the fonts under assets/…/node_modules.
  globIgnores: [],
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [/^\/(\?|$)/, /^\/app([/?]|$)/],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: 'dist/sw.js',
});
if (warnings.length > 0) throw new Error(`The app would not work offline:\n${warnings.join('\n')}`);
