import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { ActionBar } from './ActionBar';
import { TitleBar } from './TitleBar';

/** The frame of every screen. `footer` holds the main actions and stays above the keyboard. */
export function Screen({ title, footer, children }) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it needs `behavior` too.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <View style={[layout.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {title && <TitleBar title={title} isTab={isTab} />}
        <OfflineBanner />
        <View style={layout.fill}>{children}</View>
        {footer && <ActionBar style={layout.shrink}>{footer}</ActionBar>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
