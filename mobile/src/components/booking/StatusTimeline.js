import { StyleSheet, View } from 'react-native';
import { STATUS_TAGS } from '../../config/labels';
import { useSupplier } from '../../context/SupplierContext';
import { layout } from '../../styles/layout';
import { colors, spacing, tones } from '../../styles/tokens';
import { AppText, SecondaryText } from '../base/AppText';

export function StatusTimeline({ events }) {
  const { formatInstant } = useSupplier();
  return (
    <View role="list" aria-label="Timeline">
      {events.map(({ from, to, at }, index) => {
        const isLatest = index === events.length - 1;
        const { label, tone } = STATUS_TAGS[to];
        const dotColor = isLatest || to === 'failed' ? tones[tone].color : colors.hint;
        return (
          <View key={index} accessible role="listitem" style={styles.event}>
            <View style={styles.rail}>
              <View style={[styles.dot, { backgroundColor: dotColor }]} />
              {!isLatest && <View style={styles.connector} />}
            </View>
            <View style={[layout.fill, layout.spreadRow, !isLatest && styles.spaced]}>
              <AppText variant={isLatest ? 'label' : 'body'}>
                {from === 'failed' ? 'Rebooked' : label}
              </AppText>
              <SecondaryText>{formatInstant(at)}</SecondaryText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: 5 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  connector: { flex: 1, width: 2, backgroundColor: colors.outlineEmphasis },
  spaced: { paddingBottom: spacing.lg },
});
