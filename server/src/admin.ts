import { parseAdminCommand } from './admin/parseAdminCommand';
import { runAdminCommand } from './admin/runAdminCommand';
import { databaseConfigSchema, parseEnvironment } from './config';
import { openPool } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import { runEntry } from './runEntry';

await runEntry(async () => {
  const command = parseAdminCommand(process.argv.slice(2));
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
  const pool = await openPool(DATABASE_URL, (error) => console.error(`Database connection lost: ${error.message}`));
  try {
    // A restored backup can have an older schema.
    await migrateDatabase(pool);
    console.log(await runAdminCommand(pool, command));
  } finally {
    await pool.end();
  }
});
