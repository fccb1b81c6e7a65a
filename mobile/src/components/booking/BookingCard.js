import { View } from 'react-native';
import { useOpenBooking } from '../../hooks/useOpenBooking';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { getLabelIcon } from '../../utils/addresses';
import { formatItems } from '../../utils/products';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { IconText } from '../base/IconText';
import { BookingDate } from './BookingDate';
import { BookingProgress } from './BookingProgress';
import { StatusTag } from './StatusTag';

export function BookingCard({ booking, showsProgress = false }) {
  const openBooking = useOpenBooking();
  const { label, area } = booking.addressSnapshot;
  return (
    <Card onPress={() => openBooking(booking.id)}>
      <View style={layout.spreadRow}>
        <AppText variant="strong">{booking.number}</AppText>
        <StatusTag status={booking.status} />
      </View>
      {showsProgress && <BookingProgress booking={booking} />}
      <View style={layout.tightStack}>
        <IconText icon="flame-outline" color={colors.text}>
          {formatItems(booking.items)}
        </IconText>
        <IconText icon={getLabelIcon(label)}>
          {label} · {area}
        </IconText>
        <BookingDate booking={booking} />
      </View>
    </Card>
  );
}
