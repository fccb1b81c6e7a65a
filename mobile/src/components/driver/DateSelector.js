import { useState } from 'react';
import { View } from 'react-native';
import { useSupplier } from '../../context/SupplierContext';
import { layout } from '../../styles/layout';
import { shiftDate } from '../../utils/dates';
import { CompactButton } from '../base/Button';
import { IconButton } from '../base/IconButton';
import { DatePicker } from '../form/DatePicker';

const RANGE_DAYS = 30;

export function DateSelector({ date, onChange }) {
  const { today, formatRelativeDate } = useSupplier();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const firstDate = shiftDate(today, -RANGE_DAYS);
  const lastDate = shiftDate(today, RANGE_DAYS);
  const label = formatRelativeDate(date);
  return (
    <View style={layout.tightRow}>
      <IconButton
        label="Previous day"
        icon="chevron-back"
        disabled={date <= firstDate}
        onPress={() => onChange(shiftDate(date, -1))}
      />
      <CompactButton
        label={label}
        aria-label={`${label}, choose a date`}
        style={layout.fill}
        onPress={() => setIsPickerOpen(true)}
      />
      <IconButton
        label="Next day"
        icon="chevron-forward"
        disabled={date >= lastDate}
        onPress={() => onChange(shiftDate(date, 1))}
      />
      {isPickerOpen && (
        <DatePicker
          title="Delivery date"
          date={date}
          firstDate={firstDate}
          lastDate={lastDate}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
