import { ACTIVE_STATUSES } from '@fullflame/domain';
import { useSupplier } from '../../context/SupplierContext';
import { IconText } from '../base/IconText';

/** An active booking whose `scheduledDate` has passed is due today, as in the driver's list and in notifications. */
export function BookingDate({ booking: { status, scheduledDate, closedDate } }) {
  const { today, formatDate, formatRelativeDate } = useSupplier();
  const isOverdue = ACTIVE_STATUSES.includes(status) && scheduledDate < today;
  return (
    <IconText icon="calendar-outline">
      {isOverdue
        ? `Today · delayed from ${formatDate(scheduledDate)}`
        : formatRelativeDate(closedDate ?? scheduledDate)}
    </IconText>
  );
}
