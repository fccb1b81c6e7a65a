import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { useUnreadCount } from '../../services/notifications';
import { colors, typography } from '../../styles/tokens';
import { IconButton } from '../base/IconButton';

const MAX_BADGE_COUNT = 9;
const BADGE_SIZE = 18;

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      icon="notifications-outline"
      color={colors.accentBright}
      isFilled={false}
      onPress={() => navigation.navigate('NotificationList')}
    >
      {unreadCount > 0 && (
        <Badge aria-hidden allowFontScaling={false} size={BADGE_SIZE} style={styles.badge}>
          {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
        </Badge>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...typography.tag,
    position: 'absolute',
    top: 3,
    right: 2,
    fontSize: 11,
    // The badge has a fixed height, and Paper divides its line height by the system font scale.
    lineHeight: BADGE_SIZE,
    color: colors.onAccent,
    backgroundColor: colors.accentBright,
  },
});
