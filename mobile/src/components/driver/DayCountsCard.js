import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSupplier } from '../../context/SupplierContext';
import { layout } from '../../styles/layout';
import { radii, spacing, tones } from '../../styles/tokens';
import { describeDayProgress } from '../../utils/driverDay';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { Touchable } from '../base/Touchable';
import { UpdateTime } from '../feedback/UpdateTime';
import { ProgressRing } from './ProgressRing';

const COUNTS = [
  { label: 'Assigned', field: 'assignedCount', tone: 'accent', dayStatus: null },
  { label: 'Delivered', field: 'deliveredCount', tone: 'success', dayStatus: 'delivered' },
  { label: 'Failed', field: 'failedCount', tone: 'danger', dayStatus: 'failed' },
];

export function DayCountsCard({ summary, dataUpdatedAt }) {
  const navigation = useNavigation();
  const { today, formatRelativeDate } = useSupplier();
  return (
    <Card title={formatRelativeDate(summary.date)}>
      <View style={styles.counts}>
        {COUNTS.map(({ label, field, tone, dayStatus }) => (
          <Touchable
            key={field}
            aria-label={`${summary[field]} ${label}`}
            accessibilityHint="Shows these stops"
            style={[styles.count, { backgroundColor: tones[tone].tint }]}
            onPress={() =>
              navigation.navigate('Deliveries', { date: summary.date, dayStatus, selectedOn: today })
            }
          >
            <AppText variant="display" color={tones[tone].color}>
              {summary[field]}
            </AppText>
            <AppText variant="label">{label}</AppText>
          </Touchable>
        ))}
      </View>
      <View style={layout.row}>
        <ProgressRing summary={summary} />
        <View style={layout.fill}>
          <AppText variant="strong">{describeDayProgress(summary)}</AppText>
          <UpdateTime dataUpdatedAt={dataUpdatedAt} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A tile grows with large system fonts and then wraps, instead of breaking its label.
  count: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
});
