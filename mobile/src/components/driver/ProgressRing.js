import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../styles/tokens';

const SIZE = 56;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** Delivered, failed and remaining stops as arcs. Each arc starts at the top and is drawn over the longer one. */
export function ProgressRing({ summary: { assignedCount, deliveredCount, failedCount, remainingCount } }) {
  const getDashArray = (count) => [(CIRCUMFERENCE * count) / assignedCount, CIRCUMFERENCE];
  return (
    <View
      accessible
      role="img"
      aria-label={`${deliveredCount} delivered, ${failedCount} failed, ${remainingCount} remaining`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.outlineEmphasis} />
        {failedCount > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.danger}
            strokeDasharray={getDashArray(deliveredCount + failedCount)}
          />
        )}
        {deliveredCount > 0 && (
          <Circle {...CIRCLE_PROPS} stroke={colors.success} strokeDasharray={getDashArray(deliveredCount)} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { transform: [{ rotate: '-90deg' }] } });
