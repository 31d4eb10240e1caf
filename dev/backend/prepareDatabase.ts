import { connectDatabase } from '@salver/server/platform/database/connect';
import { migrate } from '@salver/server/platform/database/migrate';
import pg from 'pg';
import { administer } from './localDatabase';
import { StartupError } from './StartupError';

const DATABASE_MISSING = '3D000';
const AUTHORIZATION_FAILED = '28000';
const PASSWORD_REJECTED = '28P01';
const PRIVILEGE_MISSING = '42501';
const CONNECTION_ERRORS = ['ECONNREFUSED', 'ENOENT', 'ENOTFOUND', 'EAI_AGAIN', 'ETIMEDOUT'];
const URL_EXAMPLE = 'DATABASE_URL=postgres://user:password@localhost/salver_dev';

/** Returns instructions for a known set-up problem, or undefined for any other error. */
function getAdvice(
  { code = '', message }: NodeJS.ErrnoException,
  url: string,
): string[] | undefined {
  const { host, port, user = '' } = new pg.Client(url);
  if (CONNECTION_ERRORS.includes(code)) {
    return [
      `No PostgreSQL server answers at ${host}, port ${port}. Install PostgreSQL and start it:`,
      '  Debian:    sudo service postgresql start',
      '  Homebrew:  brew services start postgresql',
      `Or name another server: ${URL_EXAMPLE}`,
    ];
  }
  if (code === AUTHORIZATION_FAILED) {
    return [
      `PostgreSQL does not accept the role "${user}" (${message}). Create it:`,
      `  Debian:    sudo -u postgres createuser --createdb --createrole ${user}`,
      `  Homebrew:  createuser --createdb --createrole ${user}`,
      `Or name another role: ${URL_EXAMPLE}`,
    ];
  }
  if (code === PASSWORD_REJECTED || message.startsWith('SASL')) {
    return [`PostgreSQL needs the password of the role "${user}". Set ${URL_EXAMPLE}`];
  }
  if (code === PRIVILEGE_MISSING) {
    const role = pg.escapeIdentifier(user);
    return [
      `The role "${user}" lacks a privilege (${message}). Run this as a superuser (Debian: sudo -u postgres psql):`,
      `  alter role ${role} createdb createrole;`,
      `  grant salver_app to ${role}; -- only if the role salver_app exists`,
    ];
  }
  return undefined;
}

async function createDatabaseIfMissing(url: string): Promise<boolean> {
  const client = new pg.Client(url);
  try {
    await client.connect();
    return false;
  } catch (error) {
    if ((error as pg.DatabaseError).code !== DATABASE_MISSING) throw error;
    const name = pg.escapeIdentifier(client.database ?? '');
    await administer(url, `create database ${name} template template0 encoding 'UTF8'`);
    return true;
  } finally {
    await client.end();
  }
}

/** Creates the database at `url` if it is missing, and migrates it. */
export async function prepareDatabase(url: string): Promise<{ isNew: boolean }> {
  if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url)) {
    throw new StartupError(`DATABASE_URL is not a PostgreSQL URL. Example: ${URL_EXAMPLE}`);
  }
  try {
    const isNew = await createDatabaseIfMissing(url);
    const database = connectDatabase(url);
    await migrate(database).finally(() => database.destroy());
    return { isNew };
  } catch (error) {
    const advice = getAdvice(error as NodeJS.ErrnoException, url);
    throw advice ? new StartupError(advice.join('\n')) : error;
  }
}
