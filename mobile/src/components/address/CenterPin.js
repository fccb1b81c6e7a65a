import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { colors } from '../../styles/tokens';

/** A pin whose tip is at the centre of its parent: the lower half of the drawing is empty. */
export function CenterPin({ isSet = true }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={40} height={96} viewBox="0 0 40 96">
        <Ellipse cx={20} cy={48} rx={7} ry={3} fill={colors.scrim} />
        <Path
          d="M20 48C14 38 4 29 4 18a16 16 0 0 1 32 0c0 11-10 20-16 30Z"
          fill={isSet ? colors.accentBright : colors.secondary}
          stroke={colors.background}
          strokeWidth={2}
        />
        <Circle cx={20} cy={18} r={6} fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
