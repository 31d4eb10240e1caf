import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Debian's and Homebrew's. Over the socket, a stock PostgreSQL asks for no password. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** `DATABASE_URL`, or else the database `salver_dev` on the local PostgreSQL. */
export function developmentDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const where = new URLSearchParams({
    host: PGHOST ?? socket ?? 'localhost',
    port: PGPORT,
    user: PGUSER,
  });
  return `postgres:///salver_dev?${where}`;
}

/** The address of another database on the same server. */
export function siblingUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

/** Runs one statement in the server's maintenance database. */
export async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(siblingUrl(url, 'postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database for a test or benchmark, on the cluster that `clusterUrl` points to. */
export async function createScratchDatabase(
  clusterUrl: string = developmentDatabaseUrl(),
): Promise<ScratchDatabase> {
  const name = `salver_scratch_${randomBytes(6).toString('hex')}`;
  const url = siblingUrl(clusterUrl, name);
  await administer(url, `create database ${name} template template0 encoding 'UTF8'`);
  return { url, drop: () => administer(url, `drop database ${name} with (force)`) };
}
