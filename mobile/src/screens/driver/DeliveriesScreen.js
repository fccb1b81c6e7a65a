import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { CompactButton } from '../../components/base/Button';
import { CallOfficeButton } from '../../components/base/CallOfficeButton';
import { SectionLabel } from '../../components/base/SectionLabel';
import { DateSelector } from '../../components/driver/DateSelector';
import { StopCard } from '../../components/driver/StopCard';
import { UnsavedEntryNotice } from '../../components/driver/UnsavedEntryNotice';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { UpdateTime, useNeedsUpdateTime } from '../../components/feedback/UpdateTime';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { Toolbar } from '../../components/layout/Toolbar';
import { useSupplier } from '../../context/SupplierContext';
import { useUnsavedEntries } from '../../hooks/useUnsavedEntries';
import { useDaySummary, useStops, useYesterdayPrefetch } from '../../services/deliveries';
import { layout } from '../../styles/layout';
import { describeReassignedStops, insertGroupHeadings } from '../../utils/driverDay';

const getRowType = (row) => (row.heading ? 'heading' : 'stop');
const renderRow = ({ item }) =>
  item.heading ? <SectionLabel>{item.heading}</SectionLabel> : <StopCard stop={item} />;

/** Parameters: the selected `date` and `dayStatus` filter. They lapse when `selectedOn` is no longer today. */
export function DeliveriesScreen({ navigation, route: { params } }) {
  const { today } = useSupplier();
  const { date, dayStatus } = params?.selectedOn === today ? params : { date: today };
  const stopsQuery = useStops(date);
  // A future day's summary lacks the stops that will be overdue by then, so it must not be cached as that day's counts.
  const hasDayStarted = date <= today;
  const summaryQuery = useDaySummary(date, { enabled: hasDayStarted });
  const needsUpdateTime = useNeedsUpdateTime(stopsQuery);
  const unsavedEntries = useUnsavedEntries();
  useYesterdayPrefetch();

  const selectDay = (selection) => navigation.setParams({ date, dayStatus, selectedOn: today, ...selection });
  const stops = stopsQuery.data?.filter((stop) => !dayStatus || stop.dayStatus === dayStatus) ?? [];
  const reassignedCount = dayStatus === 'delivered' ? 0 : summaryQuery.data?.reassignedCount;

  const notices = unsavedEntries.map((entry) => <UnsavedEntryNotice key={entry.name} entry={entry} />);
  if (reassignedCount > 0)
    notices.push(<Notice key="reassigned" tone="info" message={describeReassignedStops(reassignedCount)} />);
  if (needsUpdateTime) notices.push(<UpdateTime key="updateTime" dataUpdatedAt={stopsQuery.dataUpdatedAt} />);

  return (
    <Screen
      title="Deliveries"
      footer={
        date !== today && (
          <CompactButton
            label="Back to today"
            icon="today-outline"
            onPress={() => selectDay({ date: today, dayStatus: null })}
          />
        )
      }
    >
      <Toolbar>
        <DateSelector date={date} onChange={(nextDate) => selectDay({ date: nextDate })} />
        {dayStatus && (
          <View style={layout.spreadRow}>
            <AppText variant="label">Only {dayStatus} stops</AppText>
            <CompactButton label="Show all" icon="close" onPress={() => selectDay({ dayStatus: null })} />
          </View>
        )}
      </Toolbar>
      <QueryList
        key={`${date}:${dayStatus}`}
        query={stopsQuery}
        relatedQueries={hasDayStarted ? [summaryQuery] : []}
        rows={insertGroupHeadings(stops)}
        getItemType={getRowType}
        renderItem={renderRow}
        header={notices.length > 0 && notices}
        emptyState={
          <EmptyState
            icon="cube-outline"
            message={dayStatus ? `No ${dayStatus} stops.` : 'No deliveries assigned.'}
          >
            {!dayStatus && <CallOfficeButton />}
          </EmptyState>
        }
      />
    </Screen>
  );
}
