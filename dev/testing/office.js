import pg from 'pg';

/** The back office: plain SQL on connections of its own. Dates are returned as YYYY-MM-DD. */
export function createOffice(databaseUrl) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, String);
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 4, types });
  // Dropping the database terminates connections that are still closing.
  pool.on('error', () => {});

  const query = async (text, values) => (await pool.query(text, values)).rows;

  /** Inserts `row`, whose keys are column names, and returns the stored row. */
  async function insertRow(tableName, row) {
    const parameters = Object.keys(row).map((column, index) => `$${index + 1}`);
    const sql = `INSERT INTO ${tableName} (${Object.keys(row)}) VALUES (${parameters}) RETURNING *`;
    return (await query(sql, Object.values(row)))[0];
  }

  /** Sets the columns in `changes` with one UPDATE and returns the stored row. */
  async function updateRow(tableName, id, changes) {
    const assignments = Object.keys(changes).map((column, index) => `${column} = $${index + 2}`);
    const sql = `UPDATE ${tableName} SET ${assignments} WHERE id = $1 RETURNING *`;
    return (await query(sql, [id, ...Object.values(changes)]))[0];
  }

  return {
    pool,
    query,
    insertRow,
    updateRow,
    updateBooking: (booking, changes) => updateRow('bookings', booking.id, changes),
    /** The supplier's date, `dayOffset` days from today. */
    async getDate(dayOffset = 0) {
      return (await query('SELECT today + $1::integer AS date FROM supplier_calendar', [dayOffset]))[0].date;
    },
    close: () => pool.end(),
  };
}
