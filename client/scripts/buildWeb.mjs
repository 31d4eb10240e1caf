// Exports the app to dist/ as an installable web app.
import { generateSW } from 'workbox-build';
import { runExpoExport } from './runExpoExport.mjs';

runExpoExport(['--platform=web', ...process.argv.slice(2)]);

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
