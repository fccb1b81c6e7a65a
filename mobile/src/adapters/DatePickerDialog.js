import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../components/base/Button';
import { Sheet } from '../components/layout/Sheet';
import { colors } from '../styles/tokens';

function AndroidDatePickerDialog({ title, ...pickerProps }) {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open({ mode: 'date', ...pickerProps }));
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

/** The inline calendar also reports a value when its month wheel turns, so the choice needs a button. */
function IosDatePickerDialog({ title, value, minimumDate, maximumDate, onValueChange, onDismiss }) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={(event) => onValueChange(event, selectedDate)} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={colors.accent}
        style={{ alignSelf: 'center' }}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
}

/** Open while mounted. Takes `title` and the picker's `value`, date bounds, `onValueChange` and `onDismiss`. */
export const DatePickerDialog = Platform.OS === 'android' ? AndroidDatePickerDialog : IosDatePickerDialog;
