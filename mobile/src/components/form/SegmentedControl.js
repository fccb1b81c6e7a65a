import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../styles/tokens';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';

// iOS has no trait for a tab, so VoiceOver would read it as plain text.
const SEGMENT_ROLE = Platform.select({ ios: 'button', default: 'tab' });

export function SegmentedControl({ label, labelsByValue, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {Object.entries(labelsByValue).map(([segmentValue, segmentLabel]) => {
        const isSelected = segmentValue === value;
        return (
          <Touchable
            key={segmentValue}
            role={SEGMENT_ROLE}
            aria-selected={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(segmentValue)}
          >
            <AppText variant="label" color={isSelected ? colors.accentBright : colors.secondary}>
              {segmentLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  segment: { flex: 1, alignItems: 'center', borderRadius: radii.pill },
  selected: { backgroundColor: tones.accent.tint },
});
