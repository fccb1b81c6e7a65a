import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A `date` is a calendar date as YYYY-MM-DD. An `instant` is ISO 8601 text or epoch milliseconds.

const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Local midnight of `date`, for the date picker. */
export function parseDate(date) {
  return parseISO(date);
}

/** Reads the local calendar fields: toISOString would shift the day. */
export function serializeDate(localDate) {
  return format(localDate, 'yyyy-MM-dd');
}

export function shiftDate(date, dayCount) {
  return serializeDate(addDays(parseDate(date), dayCount));
}

export function formatDate(date, today) {
  return format(parseDate(date), date.slice(0, 4) === today.slice(0, 4) ? 'EEE, d MMM' : 'EEE, d MMM yyyy');
}

/** "Today · Thu, 7 Jan" for today, tomorrow and yesterday; otherwise the date alone. */
export function formatRelativeDate(date, today) {
  const dayNames = {
    [shiftDate(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [shiftDate(today, 1)]: 'Tomorrow',
  };
  return [dayNames[date], formatDate(date, today)].filter(Boolean).join(' · ');
}

/**
 * The supplier's `{ date, time }` at `instant`. Named time zones can throw on Hermes, so a phone with the
 * supplier's offset uses its own zone rules, and any other phone applies the supplier's current offset.
 */
export function getSupplierDateTime(instant, utcOffsetMinutes) {
  const value = new Date(instant);
  const isInSupplierZone = -new Date().getTimezoneOffset() === utcOffsetMinutes;
  const offsetMinutes = isInSupplierZone ? -value.getTimezoneOffset() : utcOffsetMinutes;
  const shiftedText = new Date(value.getTime() + offsetMinutes * MINUTE_MS).toISOString();
  return { date: shiftedText.slice(0, 10), time: shiftedText.slice(11, 16) };
}

/** The supplier's date at the phone's time `nowMs`, and how long it lasts, also when `config` is days old. */
export function getSupplierDay({ today, todayEndsAt, clockOffsetMs }, nowMs) {
  const msPastEnd = nowMs + clockOffsetMs - Date.parse(todayEndsAt);
  if (msPastEnd < 0) return { today, remainingMs: -msPastEnd };
  return {
    today: shiftDate(today, 1 + Math.floor(msPastEnd / DAY_MS)),
    remainingMs: DAY_MS - (msPastEnd % DAY_MS),
  };
}
