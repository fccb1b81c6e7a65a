import { sumQuantities } from '@fullflame/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSupplier } from '../../context/SupplierContext';
import { useEarlierSummary } from '../../services/deliveries';
import { useIsOnline } from '../../services/deviceState';
import { layout } from '../../styles/layout';
import { formatProductName } from '../../utils/products';
import { AppText } from '../base/AppText';
import { Card, Divider } from '../base/Card';
import { ValueRow } from '../base/ValueRow';
import { Notice } from '../feedback/Notice';
import { QueryFallback } from '../feedback/QueryFallback';
import { RefreshErrorNotice } from '../feedback/RefreshErrorNotice';
import { RetryButton } from '../feedback/RetryButton';
import { DayCountsCard } from './DayCountsCard';
import { SettlementCard } from './SettlementCard';

function RemainingItemsCard({ items }) {
  return (
    <Card title="Still to deliver">
      {items.map((item) => (
        <View
          key={item.productId}
          accessible
          role="group"
          aria-label={`${formatProductName(item)}: ${item.qty}`}
          style={layout.row}
        >
          <View style={layout.fill}>
            <AppText variant="strong">{formatProductName(item)}</AppText>
          </View>
          <AppText variant="heading">{item.qty}</AppText>
        </View>
      ))}
      <Divider />
      <ValueRow isTotal label="Cylinders in all" value={sumQuantities(items)} />
    </Card>
  );
}

/** The figures of `date`. When today's cannot be loaded, it shows the last ones that it has, under their own date. */
export function DayFigures({ date, query, notices }) {
  const navigation = useNavigation();
  const { today } = useSupplier();
  const isOnline = useIsOnline();
  const earlierSummary = useEarlierSummary(date);
  const isUnavailable = !query.data && (!isOnline || query.errorUpdateCount > 0);
  // The zeros of an earlier day with no stops could be taken for today's.
  const isFallback = isUnavailable && date === today && earlierSummary?.data.assignedCount > 0;
  const { data: summary, dataUpdatedAt } = isFallback ? earlierSummary : query;
  if (!summary) return <QueryFallback query={query} />;

  return (
    <>
      {isFallback && (
        <Notice message="Today hasn’t loaded yet.">
          {isOnline && <RetryButton isBusy={query.isFetching} />}
        </Notice>
      )}
      <DayCountsCard summary={summary} dataUpdatedAt={dataUpdatedAt} />
      <RefreshErrorNotice query={query} />
      {notices}
      {summary.assignedCount > 0 && (
        <SettlementCard
          title="To hand in"
          totals={summary}
          onPress={() => navigation.navigate('Settlement', { date: summary.date })}
        />
      )}
      {summary.remainingItems.length > 0 && <RemainingItemsCard items={summary.remainingItems} />}
    </>
  );
}
