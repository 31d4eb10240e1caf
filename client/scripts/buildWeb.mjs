// Exports the app to dist/ as an installable web app.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, gzipSync } from 'node:zlib';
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

// The server sends these in place of the originals to browsers that accept the encoding.
for (const path of readdirSync('dist', { recursive: true })) {
  if (!/\.(js|ttf)$/.test(path)) continue;
  const content = readFileSync(`dist/${path}`);
  writeFileSync(`dist/${path}.gz`, gzipSync(content, { level: 9 }));
  writeFileSync(`dist/${path}.br`, brotliCompressSync(content));
}
