import { MAX_BOOKING_DAYS_AHEAD } from '@fullflame/domain';
import { useState } from 'react';
import { useSupplier } from '../../context/SupplierContext';
import { shiftDate } from '../../utils/dates';
import { Card } from '../base/Card';
import { ListRow } from '../base/ListRow';
import { DatePicker } from '../form/DatePicker';

const LABEL = 'Preferred date';

export function PreferredDateField({ date, onChange }) {
  const { today, formatRelativeDate } = useSupplier();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card>
      <ListRow
        icon="calendar-outline"
        label={LABEL}
        value={formatRelativeDate(date)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={LABEL}
          date={date}
          firstDate={today}
          lastDate={shiftDate(today, MAX_BOOKING_DAYS_AHEAD)}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
