import { sumQuantities } from '@fullflame/domain';
import { useNavigation } from '@react-navigation/native';
import { useSupplier } from '../../context/SupplierContext';
import { useEarlierSummary } from '../../services/deliveries';
import { useIsOnline } from '../../services/deviceState';
import { formatProductName } from '../../utils/products';
import { CompactButton } from '../base/Button';
import { Card, Divider } from '../base/Card';
import { ValueRow } from '../base/ValueRow';
import { Notice } from '../feedback/Notice';
import { QueryFallback } from '../feedback/QueryFallback';
import { RefreshErrorNotice } from '../feedback/RefreshErrorNotice';
import { DayCountsCard } from './DayCountsCard';
import { SettlementCard } from './SettlementCard';

function RemainingItemsCard({ items }) {
  return (
    <Card title="Still to deliver">
      {items.map((item) => (
        <ValueRow key={item.productId} label={formatProductName(item)} value={item.qty} />
      ))}
      <Divider />
      <ValueRow isTotal label="Cylinders in all" value={sumQuantities(items)} />
    </Card>
  );
}

/** The figures of `date`. When they cannot be loaded, it shows the last ones that it has, under their own date. */
export function DayFigures({ date, query, notices }) {
  const navigation = useNavigation();
  const { formatDate } = useSupplier();
  const isOnline = useIsOnline();
  const earlierSummary = useEarlierSummary(date);
  const isUnavailable = !query.data && (!isOnline || query.errorUpdateCount > 0);
  const { data: summary, dataUpdatedAt } = (isUnavailable && earlierSummary) || query;
  if (!summary) return <QueryFallback query={query} />;

  return (
    <>
      {summary.date !== date && (
        <Notice message={`${formatDate(date)} hasn’t loaded. These are your last figures.`}>
          {isOnline && (
            <CompactButton
              label="Retry"
              icon="refresh"
              isBusy={query.isFetching}
              onPress={() => query.refetch()}
            />
          )}
        </Notice>
      )}
      <DayCountsCard summary={summary} updatedAt={dataUpdatedAt} />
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
