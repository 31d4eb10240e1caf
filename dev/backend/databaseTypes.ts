// Writes server/platform/database/tables.ts from the migrations.
import { connectDatabase } from '@salver/server/platform/database/connect';
import { migrate } from '@salver/server/platform/database/migrate';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createScratchDatabase } from './localDatabase';

const scratch = await createScratchDatabase();
const database = connectDatabase(scratch.url);
try {
  await migrate(database);
  await generate({
    db: database.withoutPlugins(),
    dialect: new PostgresDialect(),
    camelCase: true,
    outFile: 'server/platform/database/tables.ts',
    // As the parsers in connect.ts return them.
    typeMapping: {
      date: 'string',
      timestamptz: 'string',
      int8: 'number',
      numeric: 'string',
      jsonb: 'unknown',
    },
  });
} finally {
  await database.destroy();
  await scratch.drop();
}
