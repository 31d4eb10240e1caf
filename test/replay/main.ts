// Reproduces a case from a file, and prints the product's result as JSON. See docs/development.md.
import { resolve } from 'node:path';

const KINDS = ['pay', 'staff', 'plan'];
const [kind, file] = process.argv.slice(2);

try {
  if (!KINDS.includes(kind) || !file) {
    throw new Error(`Usage: npm run --silent replay -- ${KINDS.join('|')} FILE`);
  }
  const { replay } = await import(`./${kind}.ts`);
  // npm runs scripts in the project's root, wherever it was called from.
  console.log(JSON.stringify(await replay(resolve(process.env.INIT_CWD ?? '.', file))));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
