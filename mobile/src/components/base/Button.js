import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsOnline } from '../../services/deviceState';
import { layout } from '../../styles/layout';
import { colors, gradients, MIN_TOUCH_SIZE, radii, spacing, tones } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const PRESSED_SCALE = 0.96;

const VARIANTS = {
  primary: { fill: gradients.accent, color: colors.onAccent },
  secondary: { fill: [colors.control, colors.control], color: colors.text },
  danger: { fill: [tones.danger.tint, tones.danger.tint], color: colors.danger },
  text: { fill: ['transparent', 'transparent'], color: colors.accentBright },
};

/** `needsConnection` disables the button offline. `isBusy` shows progress and ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  needsConnection = false,
  disabled = false,
  onPress,
  ...touchableProps
}) {
  const isOnline = useIsOnline();
  const [scale] = useState(() => new Animated.Value(1));
  const animateScale = (toValue) =>
    Animated.spring(scale, { toValue, speed: 40, useNativeDriver: true }).start();
  const { fill, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || (needsConnection && !isOnline)}
      onPress={isBusy ? undefined : onPress}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      {...touchableProps}
      style={[styles.bounds, touchableProps.style]}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <LinearGradient
          colors={fill}
          start={[0, 0]}
          end={[1, 0]}
          style={[styles.pill, isCompact && styles.compact]}
        >
          {isBusy && <ActivityIndicator aria-hidden size={18} color={color} />}
          {icon && !isBusy && <Icon name={icon} size={isCompact ? 17 : 20} color={color} />}
          <AppText
            variant={isCompact ? 'label' : 'button'}
            color={color}
            style={[layout.shrink, layout.centeredText]}
          >
            {label}
          </AppText>
        </LinearGradient>
      </Animated.View>
    </Touchable>
  );
}

/** The secondary action inside a card or a notice. */
export function CompactButton(props) {
  return <Button variant="secondary" isCompact {...props} />;
}

const styles = StyleSheet.create({
  bounds: { maxWidth: '100%' },
  pill: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 14 },
});
