import { formatAmountText, MAX_EMPTIES_COLLECTED, MAX_LENGTHS } from '@fullflame/domain';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { PAYMENT_MODE_LABELS } from '../../config/labels';
import { useSupplier } from '../../context/SupplierContext';
import { calculateAmountDue } from '../../utils/completionForm';
import { formatProductName } from '../../utils/products';
import { CompactButton } from '../base/Button';
import { Card, Divider } from '../base/Card';
import { ValueRow } from '../base/ValueRow';
import { FieldFrame } from '../form/FieldFrame';
import { RadioField } from '../form/RadioField';
import { Stepper } from '../form/Stepper';
import { TextField } from '../form/TextField';

export function CompletionFields({ form, booking, onReportFailure }) {
  const { formatMoney, fractionDigits } = useSupplier();
  const { quantities, emptiesCollected, paymentMode, isAmountEdited } = useWatch({ control: form.control });
  const amountDue = calculateAmountDue(booking, quantities);
  const isCash = paymentMode === 'cash';

  useEffect(() => {
    if (isCash && !isAmountEdited)
      form.setValue('collectedAmount', formatAmountText(amountDue, fractionDigits));
  }, [form, isCash, isAmountEdited, amountDue, fractionDigits]);

  function editAmount(text) {
    form.setValue('isAmountEdited', true);
    form.setValue('collectedAmount', text, { shouldValidate: form.getFieldState('collectedAmount').invalid });
  }

  return (
    <>
      <Card title="Handed over">
        {booking.items.map((item, index) => (
          <Stepper
            key={item.productId}
            label={formatProductName(item)}
            hint={`${item.qty} ordered`}
            value={quantities[index]}
            max={item.qty}
            onChange={(qty) => form.setValue(`quantities.${index}`, qty)}
          />
        ))}
        <Divider />
        <ValueRow isTotal label="Amount due" value={formatMoney(amountDue)} />
        {!paymentMode && quantities.every((qty) => qty === 0) && (
          <CompactButton label="Could not deliver" variant="danger" onPress={onReportFailure} />
        )}
      </Card>
      <Card>
        <Stepper
          label="Empties collected"
          value={emptiesCollected}
          max={MAX_EMPTIES_COLLECTED}
          onChange={(count) => form.setValue('emptiesCollected', count)}
        />
      </Card>
      <RadioField form={form} name="paymentMode" label="Payment" labelsByValue={PAYMENT_MODE_LABELS} />
      {isCash && (
        // Choosing Cash scrolls the amount into view; a restored draft opens at its top.
        <FieldFrame isRevealed={form.formState.defaultValues.paymentMode !== 'cash'}>
          <TextField
            form={form}
            name="collectedAmount"
            label="Cash collected"
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={editAmount}
          />
        </FieldFrame>
      )}
      <TextField
        form={form}
        name="note"
        label="Note"
        isOptional
        multiline
        hint="The customer doesn’t see this."
        lengthLimit={MAX_LENGTHS.deliveryNote}
      />
    </>
  );
}
