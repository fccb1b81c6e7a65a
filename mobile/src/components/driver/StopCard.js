import { sumQuantities } from '@fullflame/domain';
import { View } from 'react-native';
import { useSupplier } from '../../context/SupplierContext';
import { useOpenBooking } from '../../hooks/useOpenBooking';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { getStopTotals } from '../../utils/driverDay';
import { formatItems } from '../../utils/products';
import { AppText, SecondaryText } from '../base/AppText';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { IconText } from '../base/IconText';
import { Tag } from '../base/Tag';
import { IconTile, Tile } from '../base/Tile';

function StopMarker({ stop: { dayStatus, sequence } }) {
  if (dayStatus === 'delivered') return <IconTile name="checkmark" tone="success" />;
  if (dayStatus === 'failed') return <IconTile name="close" tone="danger" />;
  if (sequence === null) return <IconTile name="cube-outline" />;
  return (
    <Tile>
      <AppText variant="button" color={colors.accentBright}>
        {sequence}
      </AppText>
    </Tile>
  );
}

export function StopCard({ stop }) {
  const { formatDate } = useSupplier();
  const openBooking = useOpenBooking();
  const isRebooked = stop.dayStatus === 'failed' && stop.status !== 'failed';
  const isPartial = stop.dayStatus === 'delivered' && stop.items.some((item) => item.deliveredQty < item.qty);
  return (
    <Card
      isHighlighted={stop.dayStatus === 'remaining' && stop.status === 'out_for_delivery'}
      onPress={() => openBooking(stop.id)}
    >
      <View style={layout.row}>
        <StopMarker stop={stop} />
        <View style={layout.fill}>
          <AppText variant="strong">{stop.customer.name}</AppText>
          <SecondaryText>
            {stop.addressSnapshot.area} · {stop.number}
          </SecondaryText>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.hint} />
      </View>
      <View style={layout.spreadRow}>
        <IconText icon="flame-outline" color={colors.text}>
          {formatItems(stop.items)}
        </IconText>
        {stop.overdue && <Tag label="Overdue" icon="time-outline" tone="danger" />}
        {isPartial && (
          <Tag
            label={`${getStopTotals(stop).cylindersDelivered} of ${sumQuantities(stop.items)} delivered`}
            tone="accent"
          />
        )}
        {isRebooked && <Tag label={`Rebooked: ${formatDate(stop.scheduledDate)}`} tone="info" />}
      </View>
    </Card>
  );
}
