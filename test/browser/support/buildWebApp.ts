import { execSync } from 'node:child_process';
import { resolve } from 'node:path';

/** The tests drive the production build. `WEB_ROOT` names one that is already made. */
export const webRoot = resolve(process.env.WEB_ROOT ?? 'client/dist');

export default function buildWebApp() {
  if (!process.env.WEB_ROOT) execSync('npm run build', { stdio: 'inherit' });
}
