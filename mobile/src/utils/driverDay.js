import { formatCount } from './text';

const GROUP_LABELS = {
  out_for_delivery: 'Out for delivery',
  assigned: 'To deliver',
  delivered: 'Delivered',
  failed: 'Failed',
};

function getGroupName({ dayStatus, status }) {
  return dayStatus === 'remaining' ? status : dayStatus;
}

/** Returns `stops`, in the server's order, with a `{ id, heading }` row before each status group. */
export function insertGroupHeadings(stops) {
  return Object.entries(GROUP_LABELS).flatMap(([groupName, label]) => {
    const groupStops = stops.filter((stop) => getGroupName(stop) === groupName);
    return groupStops.length > 0
      ? [{ id: groupName, heading: `${label} · ${groupStops.length}` }, ...groupStops]
      : [];
  });
}

/** No-break spaces keep each count on the same line as its word. */
export function describeDayProgress({
  assignedCount,
  remainingCount,
  overdueCount,
  deliveredCount,
  failedCount,
}) {
  if (assignedCount === 0) return 'No stops on this day';
  if (remainingCount > 0) {
    return `${remainingCount} of ${assignedCount} left${overdueCount > 0 ? `, ${overdueCount}\u00a0overdue` : ''}`;
  }
  return `All done: ${deliveredCount}\u00a0delivered${failedCount > 0 ? `, ${failedCount}\u00a0failed` : ''}`;
}

export function describeReassignedStops(reassignedCount) {
  const stops = formatCount(reassignedCount, 'failed stop has', 'failed stops have');
  return `${stops} gone to another driver: still in your counts, but not in this list.`;
}

/** What a delivered stop adds to the day's totals, under the summary's field names. */
export function getStopTotals({ paymentMode, collectedAmount, emptiesCollected, items }) {
  return {
    cashCollected: paymentMode === 'cash' ? collectedAmount : 0,
    emptiesCollected,
    cylindersDelivered: items.reduce((count, item) => count + item.deliveredQty, 0),
  };
}

export function sumStopTotals(deliveredStops) {
  const totals = { cashCollected: 0, emptiesCollected: 0, cylindersDelivered: 0 };
  for (const stop of deliveredStops) {
    for (const [name, value] of Object.entries(getStopTotals(stop))) totals[name] += value;
  }
  return totals;
}
