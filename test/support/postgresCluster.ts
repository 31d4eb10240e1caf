import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../../bench/support/localSettings';

const readOutput = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
function getProcessOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return {
    uid: Number(readOutput('id', '-u', 'postgres')),
    gid: Number(readOutput('id', '-g', 'postgres')),
  };
}

/** Starts a PostgreSQL cluster in a temporary directory, on a free loopback port. */
export async function startPostgresCluster() {
  const binDirectory = readOutput('pg_config', '--bindir');
  const dataDirectory = await mkdtemp(join(tmpdir(), 'salver-cluster-'));
  const owner = getProcessOwner();
  const port = await freePort();
  const runProgram = (name, ...args) =>
    promisify(execFile)(join(binDirectory, name), ['-D', dataDirectory, ...args], {
      ...owner,
      cwd: dataDirectory,
    });

  const serverOptions = `-p ${port} -h 127.0.0.1 -k ${dataDirectory}`;
  const start = () => runProgram('pg_ctl', '-l', 'server.log', '-o', serverOptions, 'start');
  /** Stops without a checkpoint, so the next start runs crash recovery. */
  const crash = () => runProgram('pg_ctl', '-m', 'immediate', 'stop');

  await chown(dataDirectory, owner.uid, owner.gid);
  await runProgram(
    'initdb',
    '--username=salver',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://salver@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
