import { build } from 'esbuild';
import { buildOptions } from './buildOptions';

await build(buildOptions);
