import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../services/deviceState';
import { spacing, tones } from '../../styles/tokens';
import { IconText } from '../base/IconText';

const OFFLINE_MESSAGE = 'You’re offline. Connect to continue.';

/** Mounted once, whereas each screen in the stack has its own banner. */
export function OfflineAnnouncer() {
  useAnnouncement(!useIsOnline() && OFFLINE_MESSAGE);
  return null;
}

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <View role="alert" style={styles.banner}>
      <IconText icon="cloud-offline-outline" color={tones.accent.color}>
        {OFFLINE_MESSAGE}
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
