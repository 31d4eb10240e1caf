import { resolve } from 'node:path';
import { openAddressFile } from '../features/places/addressFile';
import { loadAddresses } from '../features/places/loadAddresses';
import { connectDatabase } from '../platform/database/connect';
import { migrate } from '../platform/database/migrate';
import { readDatabaseUrl } from '../platform/settings';

async function importAddresses(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run addresses:import -- FILE');
  const database = connectDatabase(readDatabaseUrl(process.env));
  try {
    await migrate(database);
    const file = await openAddressFile(resolve(process.env.INIT_CWD ?? '.', path));
    const { loaded, skipped } = await loadAddresses(database, file.addresses, (counts) =>
      console.log(`${Math.round(file.shareRead() * 100)}%: ${counts.loaded} addresses`),
    );
    if (loaded === 0)
      throw new Error('No row has a lon, a lat and a street. Is this an OpenAddresses file?');
    console.log(
      `Loaded ${loaded} addresses. Skipped ${skipped} rows without a street or a position.`,
    );
  } finally {
    await database.destroy();
  }
}

await importAddresses(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
