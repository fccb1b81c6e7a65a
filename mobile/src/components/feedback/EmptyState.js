import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { SecondaryText } from '../base/AppText';
import { Icon } from '../base/Icon';

/** `children` is the action, unless the screen's main button already is. */
export function EmptyState({ icon, message, children }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={60} color={colors.hint} />
      <SecondaryText variant="strong" style={layout.centeredText}>
        {message}
      </SecondaryText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
