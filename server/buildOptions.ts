import type { BuildOptions } from 'esbuild';
import { serverFolder } from './platform/serverFolder';

export const buildOptions = {
  absWorkingDir: serverFolder,
  entryPoints: ['main.ts', 'workers/*.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // Libraries load from node_modules. core/ is TypeScript, so it goes into the bundle.
  packages: 'external',
  alias: { '@salver/core': '../core' },
} satisfies BuildOptions;
