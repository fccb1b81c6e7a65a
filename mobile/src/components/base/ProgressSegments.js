import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';

/** A bar of `stepCount` segments, filled up to and including `stepIndex`. */
export function ProgressSegments({ stepIndex, stepCount }) {
  return (
    <View accessible role="img" aria-label={`Step ${stepIndex + 1} of ${stepCount}`} style={styles.bar}>
      {Array.from({ length: stepCount }, (unused, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.filled]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.outlineEmphasis },
  filled: { backgroundColor: colors.accentBright },
});
