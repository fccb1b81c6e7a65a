import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText, SecondaryText } from '../base/AppText';
import { IconButton } from '../base/IconButton';

// With less room than this, the buttons move under the label instead of breaking its words.
const MIN_LABEL_WIDTH = 84;

/** A labelled count from 0 to `max`. */
export function Stepper({ graphic, label, hint, value, max, onChange }) {
  const { fontScale } = useWindowDimensions();
  function changeValue(nextValue) {
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
    onChange(nextValue);
  }
  return (
    <View role="group" aria-label={label} style={layout.spreadRow}>
      {graphic}
      <View style={[layout.grow, layout.shrink, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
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
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  value: { minWidth: 32, textAlign: 'center' },
});
