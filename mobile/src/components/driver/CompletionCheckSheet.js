import { useSupplier } from '../../context/SupplierContext';
import { SecondaryText } from '../base/AppText';
import { Button } from '../base/Button';
import { ValueRow } from '../base/ValueRow';
import { Sheet } from '../layout/Sheet';

/** Asks before recording a delivery of no cylinders, or cash that differs from the amount due. */
export function CompletionCheckSheet({
  amountDue,
  cashDifference,
  isNothingDelivered,
  onConfirm,
  onReportFailure,
  onClose,
}) {
  const { formatMoney } = useSupplier();
  const cashText = formatMoney(amountDue + cashDifference);
  const footer = isNothingDelivered ? (
    <>
      <Button label="Could not deliver" onPress={onReportFailure} />
      <Button needsConnection label="Mark delivered anyway" variant="secondary" onPress={onConfirm} />
    </>
  ) : (
    <>
      <Button needsConnection label={`Yes, record ${cashText}`} onPress={onConfirm} />
      <Button label="Change amount" variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={isNothingDelivered ? 'No cylinders delivered?' : 'Is this amount right?'}
      footer={footer}
      onClose={onClose}
    >
      {isNothingDelivered && (
        <SecondaryText variant="input">
          If you handed over nothing, choose “Could not deliver”, so that the office can rebook it.
        </SecondaryText>
      )}
      {cashDifference !== 0 && (
        <>
          <ValueRow label="Amount due" value={formatMoney(amountDue)} />
          <ValueRow label="You entered" value={cashText} />
          <ValueRow
            isTotal
            label={cashDifference < 0 ? 'Short by' : 'Over by'}
            value={formatMoney(Math.abs(cashDifference))}
          />
        </>
      )}
    </Sheet>
  );
}
