import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../services/deviceState';
import { spacing, tones } from '../../styles/tokens';
import { IconText } from '../base/IconText';

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <IconText icon="cloud-offline-outline" color={tones.accent.color}>
        You’re offline. Connect to save.
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: tones.accent.tint,
  },
});
