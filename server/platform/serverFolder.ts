import { createRequire } from 'node:module';
import { dirname } from 'node:path';

/** The server workspace, whether this code runs from its source or from the bundle in dist/. */
export const serverFolder: string = dirname(
  createRequire(import.meta.url).resolve('@salver/server/package.json'),
);
