import { useAdapters } from '../../context/ServicesContext';
import { parseDate, serializeDate } from '../../utils/dates';

/** The platform's date picker for YYYY-MM-DD dates, open while it is mounted. */
export function DatePicker({ title, date, firstDate, lastDate, onChange, onClose }) {
  const { DatePickerDialog } = useAdapters();
  return (
    <DatePickerDialog
      title={title}
      value={parseDate(date)}
      minimumDate={parseDate(firstDate)}
      maximumDate={parseDate(lastDate)}
      onValueChange={(event, localDate) => {
        onClose();
        onChange(serializeDate(localDate));
      }}
      onDismiss={onClose}
    />
  );
}
