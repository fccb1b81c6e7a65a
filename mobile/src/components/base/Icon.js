import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, getMaxFontScale } from '../../styles/tokens';

/** Decorative: the adjacent text or the control's name carries the meaning. */
export function Icon({ name, size = 20, color = colors.accentBright, allowFontScaling = false }) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={getMaxFontScale(size)}
    />
  );
}
