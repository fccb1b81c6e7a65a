import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, spacing } from '../../styles/tokens';
import { SectionLabel } from './SectionLabel';
import { Touchable } from './Touchable';

export function Card({ title, isHighlighted = false, onPress, children, ...viewProps }) {
  const card = (
    <LinearGradient
      colors={gradients.card}
      style={[styles.card, isHighlighted && styles.highlighted]}
      {...viewProps}
    >
      {title && <SectionLabel>{title}</SectionLabel>}
      {children}
    </LinearGradient>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  highlighted: { borderColor: colors.accent },
  divider: { height: 1, backgroundColor: colors.outline },
});
