import { FAIL_REASON_LABELS } from '../../config/labels';
import { Notice } from '../feedback/Notice';

/** Why a booking was not delivered. It renders nothing for any other status. */
export function OutcomeNotice({ booking: { status, failReason, cancelledBy } }) {
  if (status === 'failed')
    return <Notice title="Could not deliver" message={`Reason: ${FAIL_REASON_LABELS[failReason]}`} />;
  if (status !== 'cancelled') return null;
  return (
    <Notice
      tone="info"
      message={`${cancelledBy === 'staff' ? 'The office' : 'You'} cancelled this booking.`}
    />
  );
}
