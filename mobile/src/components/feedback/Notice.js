import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../styles/layout';
import { radii, spacing, tones } from '../../styles/tokens';
import { joinSentences } from '../../utils/text';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';

const ICONS_BY_TONE = {
  accent: 'warning-outline',
  danger: 'alert-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
};

export function NoticeText({ tone, title, message }) {
  return (
    <View style={styles.textRow}>
      <Icon name={ICONS_BY_TONE[tone]} color={tones[tone].color} />
      <View style={layout.fill}>
        {title && <AppText variant="label">{title}</AppText>}
        {message && <AppText>{message}</AppText>}
      </View>
    </View>
  );
}

/** A tinted message. `children` are its action buttons. A `danger` notice is announced to screen readers. */
export function Notice({ tone = 'accent', title, message, children }) {
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && joinSentences(title, message));

  return (
    <View role={isAlert ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <NoticeText tone={tone} title={title} message={message} />
      {children && <View style={layout.wrapRow}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.tile },
  textRow: { flexDirection: 'row', gap: spacing.sm },
});
