import { parseAmountText } from '@fullflame/domain';
import { getStopTotals } from './driverDay';

// An entry is the draft of a driver's form: `{ booking, outcome, values, body }`. `booking` is the copy that the
// form was opened with, a note has no `outcome`, and `body` is the last request that was submitted, if any.
// `latestBooking` is `undefined` until it loads, and `null` while the booking is another driver's.

function isDeliveryRecorded(body, { paymentMode, collectedAmount, emptiesCollected, items }) {
  return (
    body.paymentMode === paymentMode &&
    (body.collectedAmount ?? 0) === (collectedAmount ?? 0) &&
    body.emptiesCollected === emptiesCollected &&
    body.items.every((item, index) => item.deliveredQty === items[index].deliveredQty)
  );
}

function getNoteStatus({ booking, body }, latestBooking) {
  const newNotes = latestBooking.notes.slice(booking.notes.length);
  return newNotes.some((note) => note.text === body?.text) ? 'saved' : 'open';
}

function getOutcomeStatus({ booking, outcome, body }, latestBooking) {
  // The first status change since the form was opened ends its delivery attempt.
  const nextEvent = latestBooking.events[booking.events.length];
  if (!nextEvent) return 'open';
  if (!body || nextEvent.to !== outcome) return 'stale';
  return outcome === 'failed' || isDeliveryRecorded(body, latestBooking) ? 'saved' : 'stale';
}

/** `saved` if the booking shows the submitted `body`, `stale` if it cannot accept the entry, otherwise `open`. */
export function getEntryStatus(entry, latestBooking) {
  if (latestBooking === undefined) return 'open';
  if (latestBooking === null) return 'stale';
  return entry.outcome ? getOutcomeStatus(entry, latestBooking) : getNoteStatus(entry, latestBooking);
}

/** Whether the entry holds nothing that the driver must still send or report to the office. */
export function isEntryObsolete(entry, latestBooking) {
  const status = getEntryStatus(entry, latestBooking);
  if (status !== 'stale') return status === 'saved';
  // The office can take a booking away after the driver has been paid and before they tap Submit.
  return entry.outcome === 'failed' || !(entry.body || entry.values.paymentMode);
}

export function describeStaleEntry({ booking, outcome, values }, latestBooking, supplier) {
  const { formatMoney, fractionDigits } = supplier;
  if (outcome !== 'delivered') return `Your entry for ${booking.number} can’t be saved now.`;

  const isCash = values.paymentMode === 'cash';
  const enteredCash = (isCash && parseAmountText(values.collectedAmount, fractionDigits).amount) || 0;
  if (latestBooking?.status !== 'delivered') {
    const subject = enteredCash > 0 ? `${formatMoney(enteredCash)} in cash` : 'Your delivery';
    return `${subject} for ${booking.number} wasn’t recorded. Tell the office.`;
  }
  const { cashCollected } = getStopTotals(latestBooking);
  const recordedText = `${booking.number} is already recorded with ${formatMoney(cashCollected)} in cash`;
  return values.paymentMode && enteredCash !== cashCollected
    ? `${recordedText}, not ${formatMoney(enteredCash)}. Tell the office.`
    : `${recordedText}. Only the office can change it.`;
}
