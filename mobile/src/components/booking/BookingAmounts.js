import { PAYMENT_MODE_LABELS } from '../../config/labels';
import { useSupplier } from '../../context/SupplierContext';
import { Card } from '../base/Card';
import { ValueRow } from '../base/ValueRow';
import { ItemsCard } from './ItemsCard';

/** What was booked and, once delivered, what was collected. */
export function BookingAmounts({
  booking: { status, items, paymentMode, collectedAmount, emptiesCollected },
}) {
  const { formatMoney } = useSupplier();
  const isDelivered = status === 'delivered';
  return (
    <>
      <ItemsCard items={items} isEstimateCurrent={!isDelivered} />
      {isDelivered && (
        <Card title="At the door">
          <ValueRow label="Empties collected" value={emptiesCollected} />
          <ValueRow label="Payment" value={PAYMENT_MODE_LABELS[paymentMode]} />
          {collectedAmount !== null && (
            <ValueRow isTotal label="Amount collected" value={formatMoney(collectedAmount)} />
          )}
        </Card>
      )}
    </>
  );
}
