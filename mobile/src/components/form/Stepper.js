import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText, SecondaryText } from '../base/AppText';
import { IconButton } from '../base/IconButton';

/** A labelled count from 0 to `max`. */
export function Stepper({ graphic, label, hint, value, max, onChange }) {
  function changeValue(nextValue) {
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
    onChange(nextValue);
  }
  return (
    <View role="group" aria-label={label} style={layout.spreadRow}>
      {graphic}
      <View style={styles.label}>
        <AppText variant="strong">{label}</AppText>
        {hint && <SecondaryText>{hint}</SecondaryText>}
      </View>
      <View style={styles.controls}>
        <IconButton
          label={`Decrease ${label}`}
          icon="remove"
          disabled={value <= 0}
          onPress={() => changeValue(value - 1)}
        />
        <AppText testID="stepper-value" variant="heading" style={styles.value}>
          {value}
        </AppText>
        <IconButton
          label={`Increase ${label}`}
          icon="add"
          disabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 84 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 32, textAlign: 'center' },
});
