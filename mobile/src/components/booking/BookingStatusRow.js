import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { BookingDate } from './BookingDate';
import { StatusTag } from './StatusTag';

export function BookingStatusRow({ booking }) {
  return (
    <View style={layout.spreadRow}>
      <BookingDate booking={booking} />
      <StatusTag status={booking.status} />
    </View>
  );
}
