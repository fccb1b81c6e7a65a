import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText, SecondaryText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

export function RadioOption({ label, description, tag, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? colors.accentBright : colors.hint}
      />
      <View style={[layout.fill, layout.tightStack]}>
        <View style={layout.spreadRow}>
          <AppText variant="strong" style={layout.shrink}>
            {label}
          </AppText>
          {tag}
        </View>
        {description && <SecondaryText>{description}</SecondaryText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: colors.accent },
});
