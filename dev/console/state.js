import { formatPhoneNumber, getNationalNumber } from '@fullflame/domain';
import { TEST_LOGINS } from '../seed/testLogins.js';
import { listActionNames } from './bookingActions.js';

const MAX_MESSAGE_COUNT = 20;

const SELECT_SUPPLIER_SQL =
  'SELECT name, time_zone AS "timeZone", currency_code AS "currencyCode" FROM supplier_settings';

const SELECT_USERS_SQL = 'SELECT id, phone, role, name FROM users ORDER BY name, id';

const SELECT_PUSH_RECIPIENTS_SQL = `
  SELECT notifications.id, name FROM notifications JOIN users ON users.id = user_id
  WHERE notifications.id = ANY ($1)`;

const SELECT_BOOKINGS_SQL = `
  SELECT bookings.id, bookings.number, bookings.status, fail_reason AS "failReason", overdue IS TRUE AS overdue,
    users.name AS "customerName", bookings.address_snapshot AS address, bookings.note,
    bookings.estimated_total AS "estimatedTotal", bookings.driver_id AS "driverId", bookings.sequence,
    bookings.scheduled_date AS "scheduledDate",
    list_allowed_transitions(bookings.status, 'staff') AS "allowedTransitions",
    ARRAY(
      SELECT format('%s × %s %s kg', qty, name, size_kg) FROM booking_items
      WHERE booking_id = bookings.id ORDER BY line_number
    ) AS items
  FROM bookings
  JOIN users ON users.id = bookings.customer_id
  LEFT JOIN open_bookings ON open_bookings.id = bookings.id
  WHERE open_bookings.id IS NOT NULL OR bookings.status = 'failed'
  ORDER BY serial_number DESC`;

/** Newest first. `messages` only grows, so an index is a stable id. */
function listLatestMessages(messages) {
  return messages
    .map((message, id) => ({ ...message, id }))
    .slice(-MAX_MESSAGE_COUNT)
    .reverse();
}

function listCodes(smsMessages, users) {
  return listLatestMessages(smsMessages).map(({ id, to, code, receivedAt }) => {
    const phone = `+${to.split('@')[0]}`;
    const name = users.find((user) => user.phone === phone)?.name;
    return { id, name, phone: formatPhoneNumber(phone), code, receivedAt };
  });
}

async function listPushes(office, pushes) {
  const latestPushes = listLatestMessages(pushes);
  const notificationIds = latestPushes.map((push) => push.data.notificationId);
  const recipients = await office.query(SELECT_PUSH_RECIPIENTS_SQL, [notificationIds]);
  return latestPushes.map(({ id, title, body, data, sentAt }) => {
    const name = recipients.find((recipient) => recipient.id === data.notificationId)?.name;
    return { id, name, title, body, sentAt };
  });
}

function listLogins(users) {
  return Object.values(TEST_LOGINS).flatMap(({ phone, description }) =>
    users
      .filter((user) => user.phone === phone)
      .map(({ id, name, role }) => ({ id, name, role, description, number: getNationalNumber(phone) })),
  );
}

/** Everything that the console page shows. */
export async function loadConsoleState(office, { previewUrl, smsMessages, pushes }) {
  const [supplier] = await office.query(SELECT_SUPPLIER_SQL);
  const users = await office.query(SELECT_USERS_SQL);
  const bookings = await office.query(SELECT_BOOKINGS_SQL);
  return {
    previewUrl,
    supplier,
    today: await office.getDate(),
    logins: listLogins(users),
    codes: listCodes(smsMessages, users),
    pushes: await listPushes(office, pushes),
    drivers: users.filter((user) => user.role === 'driver'),
    bookings: bookings.map((booking) => ({ ...booking, actionNames: listActionNames(booking) })),
  };
}
