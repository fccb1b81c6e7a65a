const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const SHIFT_START_MS = 8 * 60 * MINUTE_MS;

/** How many minutes of today's shift have passed at the moment of seeding. */
const CURRENT_SHIFT_MINUTE = 190;

const SELECT_CALENDAR_SQL = `
  SELECT today, get_current_time() AS now, get_day_start(today, time_zone) AS "dayStart" FROM supplier_calendar`;

/** Converts days from today to dates and instants. Every day has 24 hours, as in the seeded time zone. */
export async function loadCalendar(transaction) {
  const { today, now, dayStart } = await transaction.queryRow(SELECT_CALENDAR_SQL);
  // Today's shift so far ends now. Soon after midnight it is compressed, so that all of it still falls on today.
  const todayMinuteMs = Math.min(MINUTE_MS, (now - dayStart) / CURRENT_SHIFT_MINUTE);

  return {
    getDate: (dayOffset) => new Date(Date.parse(today) + dayOffset * DAY_MS).toISOString().slice(0, 10),
    getInstant({ dayOffset, shiftMinute }) {
      const epochMs =
        dayOffset === 0
          ? now - Math.floor((CURRENT_SHIFT_MINUTE - shiftMinute) * todayMinuteMs)
          : dayStart.getTime() + dayOffset * DAY_MS + SHIFT_START_MS + shiftMinute * MINUTE_MS;
      return new Date(epochMs).toISOString();
    },
  };
}
