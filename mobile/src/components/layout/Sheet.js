import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Animated, Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../base/AppText';
import { IconButton } from '../base/IconButton';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { ActionBar } from './ActionBar';

const ENTRY_OFFSET = 80;

/** A bottom sheet, open while it is mounted. `children` scroll; `footer` holds the buttons. */
export function Sheet({ title, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  // A Modal would otherwise stay above a screen that opens over its own.
  const isScreenFocused = useIsFocused();
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));
  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver: true }).start();
  }, [translateY]);

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
        >
          <View style={[layout.row, styles.titleRow]}>
            <AppText role="heading" variant="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          <OfflineBanner />
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <ActionBar>{footer}</ActionBar>}
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.panel,
  },
  titleRow: { padding: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
