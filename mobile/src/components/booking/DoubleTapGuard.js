import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores touches just after mounting: they belong to a double tap on the button that `children` replaced. */
export function DoubleTapGuard({ children }) {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[styles.container, isBlocking && styles.blocking]}>{children}</View>;
}

const styles = StyleSheet.create({ container: { gap: spacing.sm }, blocking: { pointerEvents: 'none' } });
