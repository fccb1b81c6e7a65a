import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../styles/tokens';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

/** One choice in a row with the role `radiogroup`. */
export function Chip({ label, icon, isSelected, onPress }) {
  const color = isSelected ? colors.accentBright : colors.text;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outlineEmphasis,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
});
