import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { layout } from '../../styles/layout';
import { AppText, SecondaryText } from '../base/AppText';
import { Touchable } from '../base/Touchable';

/** The whole row is the touch target; screen readers and keyboards use the switch itself. */
export function SwitchRow({ label, hint, value, disabled, onChange }) {
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      style={layout.row}
      onPress={disabled ? undefined : () => onChange(!value)}
    >
      <View style={layout.fill}>
        <AppText variant="strong">{label}</AppText>
        <SecondaryText variant="caption">{hint}</SecondaryText>
      </View>
      {/* Unlike View, the native Switch ignores aria-label. */}
      <Switch accessibilityLabel={label} value={value} disabled={disabled} onValueChange={onChange} />
    </Touchable>
  );
}
