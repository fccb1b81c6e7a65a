import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { AppText, SecondaryText } from './AppText';

/** A label with its value at the right, read by a screen reader as one item. */
export function ValueRow({ label, value, isTotal = false }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={layout.spreadRow}>
      <SecondaryText style={layout.shrink}>{label}</SecondaryText>
      <AppText
        variant={isTotal ? 'heading' : 'strong'}
        color={isTotal ? colors.accentBright : colors.text}
        style={layout.shrink}
      >
        {value}
      </AppText>
    </View>
  );
}
