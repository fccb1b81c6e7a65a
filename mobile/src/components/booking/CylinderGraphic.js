import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/tokens';

const HEIGHT = 52;
const BODY_BOTTOM = 47;

/** A gas cylinder whose body grows with `sizeKg`, up to the height of the drawing. */
export function CylinderGraphic({ sizeKg, isSelected }) {
  const color = isSelected ? colors.accentBright : colors.hint;
  const bodyHeight = Math.min(16 + sizeKg, 38);
  const bodyTop = BODY_BOTTOM - bodyHeight;
  return (
    <Svg aria-hidden width={26} height={HEIGHT}>
      <Path
        d={`M8 ${bodyTop + 1}v-7h10v7M6 ${BODY_BOTTOM + 3}h14`}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={1} y={bodyTop} width={24} height={bodyHeight} rx={8} fill={color} />
      <Rect y={bodyTop + bodyHeight / 2 - 1} width={26} height={2} fill={colors.raised} />
    </Svg>
  );
}
