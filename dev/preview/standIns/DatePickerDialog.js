import { Button } from '@fullflame/mobile/src/components/base/Button';
import { Sheet } from '@fullflame/mobile/src/components/layout/Sheet';
import { colors, radii, spacing, typography } from '@fullflame/mobile/src/styles/tokens';
import { parseDate, serializeDate } from '@fullflame/mobile/src/utils/dates';
import { useRef } from 'react';

const inputStyle = {
  ...typography.input,
  padding: spacing.lg,
  border: 'none',
  borderRadius: radii.input,
  color: colors.text,
  background: colors.control,
};

/** The browser's date input in place of the phone's picker. */
export function DatePickerDialog({ title, value, minimumDate, maximumDate, onValueChange, onDismiss }) {
  const input = useRef(null);
  const confirmDate = (event) =>
    input.current.reportValidity() && onValueChange(event, parseDate(input.current.value));
  return (
    <Sheet title={title} onClose={onDismiss} footer={<Button label="Done" onPress={confirmDate} />}>
      <input
        ref={input}
        type="date"
        required
        aria-label="Date"
        defaultValue={serializeDate(value)}
        min={serializeDate(minimumDate)}
        max={serializeDate(maximumDate)}
        style={inputStyle}
      />
    </Sheet>
  );
}
