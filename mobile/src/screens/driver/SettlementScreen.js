import { View } from 'react-native';
import { AppText, SecondaryText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { SettlementCard } from '../../components/driver/SettlementCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { UpdateTime, useNeedsUpdateTime } from '../../components/feedback/UpdateTime';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { PAYMENT_MODE_LABELS } from '../../config/labels';
import { useSupplier } from '../../context/SupplierContext';
import { useOpenBooking } from '../../hooks/useOpenBooking';
import { useStops } from '../../services/deliveries';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { getStopTotals, sumStopTotals } from '../../utils/driverDay';
import { formatCount } from '../../utils/text';

function DeliveredStopCard({ stop }) {
  const { formatMoney } = useSupplier();
  const openBooking = useOpenBooking();
  const { cashCollected, emptiesCollected, cylindersDelivered } = getStopTotals(stop);
  return (
    <Card onPress={() => openBooking(stop.id)}>
      <View style={layout.tightStack}>
        <View style={layout.spreadRow}>
          <AppText variant="strong" style={layout.shrink}>
            {stop.customer.name}
          </AppText>
          <AppText variant="heading" color={cashCollected > 0 ? colors.accentBright : colors.secondary}>
            {formatMoney(cashCollected)}
          </AppText>
        </View>
        <View style={layout.spreadRow}>
          <SecondaryText>{stop.number}</SecondaryText>
          <SecondaryText>
            {stop.paymentMode === 'none' ? 'No payment' : PAYMENT_MODE_LABELS[stop.paymentMode]}
          </SecondaryText>
        </View>
        <AppText>
          {formatCount(emptiesCollected, 'empty', 'empties')} collected · {cylindersDelivered} delivered
        </AppText>
      </View>
    </Card>
  );
}

const renderStop = ({ item }) => <DeliveredStopCard stop={item} />;

/** The totals are summed from the rows on screen, so the two agree even when the cached list is old. */
export function SettlementScreen({ route }) {
  const { date } = route.params;
  const { formatRelativeDate } = useSupplier();
  const stopsQuery = useStops(date);
  const needsUpdateTime = useNeedsUpdateTime(stopsQuery);
  const deliveredStops = stopsQuery.data?.filter((stop) => stop.dayStatus === 'delivered');
  return (
    <Screen title="To hand in">
      <QueryList
        query={stopsQuery}
        rows={deliveredStops}
        renderItem={renderStop}
        header={
          deliveredStops && (
            <>
              {needsUpdateTime && <UpdateTime dataUpdatedAt={stopsQuery.dataUpdatedAt} />}
              <SettlementCard title={formatRelativeDate(date)} totals={sumStopTotals(deliveredStops)} />
            </>
          )
        }
        emptyState={<EmptyState icon="wallet-outline" message="No delivered stops." />}
      />
    </Screen>
  );
}
