import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../styles/tokens';

const MAX_HEIGHT_RATIO = 0.55;

/** The buttons under a screen or a sheet. They scroll when large fonts, an error or the keyboard leave too little room. */
export function ActionBar({ style, children }) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, { maxHeight: height * MAX_HEIGHT_RATIO }, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
