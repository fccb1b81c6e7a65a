import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, spacing, TITLE_BAR_HEIGHT } from '../../styles/tokens';
import { Touchable } from '../base/Touchable';
import { NoticeText } from './Notice';

function renderToast({ isVisible, hide, props: { onPress, ...textProps } }) {
  // The library only moves a dismissed toast off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  function handlePress() {
    hide();
    onPress?.();
  }
  return (
    <Touchable testID="toast" style={styles.toast} onPress={handlePress}>
      <NoticeText {...textProps} />
    </Touchable>
  );
}

const toastConfig = { message: renderToast };

/** Toasts appear below the title bar, so that they cover neither Back nor the main button. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="message" config={toastConfig} topOffset={insets.top + TITLE_BAR_HEIGHT} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outlineEmphasis,
    backgroundColor: colors.control,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
