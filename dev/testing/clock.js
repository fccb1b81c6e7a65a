import pg from 'pg';

function replaceClockFunction(office, expression) {
  return office.query(
    `CREATE OR REPLACE FUNCTION get_current_time() RETURNS timestamptz LANGUAGE sql STABLE RETURN ${expression}`,
  );
}

/** Controls the business time of a test database. Each `instant` is an ISO 8601 string with an offset. */
export function createClock(office) {
  return {
    freezeAt: (instant) => replaceClockFunction(office, `${pg.escapeLiteral(instant)}::timestamptz`),
    /** Sets the time to `instant`, from which it keeps running. */
    startAt: (instant) =>
      replaceClockFunction(
        office,
        `now() + make_interval(secs => ${(Date.parse(instant) - Date.now()) / 1000})`,
      ),
    reset: () => replaceClockFunction(office, 'now()'),
  };
}
