import { listPendingMigrations } from './database/migrations.js';

const MIN_POSTGRES_MAJOR_VERSION = 15;

export async function assertDatabaseSupported(pool) {
  const { rows } = await pool
    .query(
      "SELECT current_setting('server_version') AS version, current_setting('server_encoding') AS encoding",
    )
    .catch((error) => {
      throw new Error(
        `no connection to DATABASE_URL (${error.message || error.code}). Start PostgreSQL or correct DATABASE_URL.`,
      );
    });
  const [{ version, encoding }] = rows;
  if (parseInt(version, 10) < MIN_POSTGRES_MAJOR_VERSION || encoding !== 'UTF8') {
    throw new Error(
      `DATABASE_URL has PostgreSQL ${version} with encoding ${encoding}. ` +
        `Use version ${MIN_POSTGRES_MAJOR_VERSION} or later with encoding UTF8.`,
    );
  }
}

export async function assertDatabaseReady(pool) {
  await assertDatabaseSupported(pool);
  const [pendingName] = await listPendingMigrations(pool);
  if (pendingName) throw new Error(`migration ${pendingName} is pending. Run "npm run migrate".`);
  const { rowCount } = await pool.query('SELECT FROM supplier_settings');
  if (rowCount === 0) throw new Error('supplier_settings has no row. Insert it as docs/deployment.md shows.');
}
