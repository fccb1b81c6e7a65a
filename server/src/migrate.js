import { parseDatabaseUrl } from './config.js';
import { applyMigrations } from './database/migrations.js';
import { createPool } from './database/pool.js';
import { runCommand } from './runCommand.js';
import { assertDatabaseSupported } from './startupChecks.js';

await runCommand('migrate', async (environment) => {
  const databaseUrl = parseDatabaseUrl(environment);
  const pool = createPool(databaseUrl);
  await assertDatabaseSupported(pool);
  await pool.end();

  const migrationNames = await applyMigrations(databaseUrl).catch((error) => {
    throw new Error(
      `${error.message}. No migration was applied. ` +
        'DATABASE_URL must name a database that is only for Fullflame, and the role that owns it.',
    );
  });
  console.log(migrationNames.length ? `Applied ${migrationNames.join(', ')}.` : 'No migration is pending.');
});
