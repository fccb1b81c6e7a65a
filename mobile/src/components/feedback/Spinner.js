import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { spacing } from '../../styles/tokens';

export function Spinner() {
  return <ActivityIndicator aria-label="Loading" size={32} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xl } });
