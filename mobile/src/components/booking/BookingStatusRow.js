import { View } from 'react-native';
import { useSupplier } from '../../context/SupplierContext';
import { layout } from '../../styles/layout';
import { IconText } from '../base/IconText';
import { StatusTag } from './StatusTag';

export function BookingStatusRow({ booking }) {
  const { formatRelativeDate } = useSupplier();
  return (
    <View style={layout.spreadRow}>
      <IconText icon="calendar-outline">{formatRelativeDate(booking.scheduledDate)}</IconText>
      <StatusTag status={booking.status} />
    </View>
  );
}
