import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';

/** Controls that stay fixed between the title bar and the scrolling content. */
export function Toolbar({ children }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
