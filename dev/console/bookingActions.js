const ASSIGNMENT_FIELDS = ['driverId', 'sequence', 'scheduledDate'];
const ASSIGNMENT_SQL = 'driver_id = $2, sequence = $3, scheduled_date = $4';

// Plain UPDATEs, as a real back office sends them. The database's triggers hold every rule.
export const BOOKING_ACTIONS = {
  confirm: { setClause: "status = 'confirmed'", fieldNames: [] },
  assign: { setClause: `status = 'assigned', ${ASSIGNMENT_SQL}`, fieldNames: ASSIGNMENT_FIELDS },
  reassign: { setClause: ASSIGNMENT_SQL, fieldNames: ASSIGNMENT_FIELDS },
  rebook: { setClause: `status = 'assigned', ${ASSIGNMENT_SQL}`, fieldNames: ASSIGNMENT_FIELDS },
  cancel: { setClause: "status = 'cancelled'", fieldNames: [] },
};

/** The keys of BOOKING_ACTIONS to offer, given the transitions that the database allows staff. */
export function listActionNames({ status, allowedTransitions }) {
  const namesByStatus = {
    confirmed: 'confirm',
    assigned: status === 'failed' ? 'rebook' : 'assign',
    cancelled: 'cancel',
  };
  const actionNames = allowedTransitions.map((nextStatus) => namesByStatus[nextStatus]);
  return ['assigned', 'out_for_delivery'].includes(status) ? ['reassign', ...actionNames] : actionNames;
}

/** Returns whether a booking has `number`. A blank field is NULL. A refusal throws the database's error. */
export async function applyBookingAction(office, { number, actionName }, fields) {
  const { setClause, fieldNames } = BOOKING_ACTIONS[actionName];
  const values = fieldNames.map((name) => (fields[name] === '' ? null : fields[name]));
  const sql = `UPDATE bookings SET ${setClause} WHERE number = $1 RETURNING id`;
  return (await office.query(sql, [number, ...values])).length > 0;
}
