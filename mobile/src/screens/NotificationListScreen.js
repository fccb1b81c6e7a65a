import { useEffect } from 'react';
import { View } from 'react-native';
import { AppText, SecondaryText } from '../components/base/AppText';
import { Card } from '../components/base/Card';
import { Tag } from '../components/base/Tag';
import { EmptyState } from '../components/feedback/EmptyState';
import { QueryList } from '../components/layout/QueryList';
import { Screen } from '../components/layout/Screen';
import { useSupplier } from '../context/SupplierContext';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useMarkRead, useNotificationList, useUnreadCount } from '../services/notifications';
import { layout } from '../styles/layout';

function NotificationCard({ notification }) {
  const { formatInstant } = useSupplier();
  const openNotification = useOpenNotification();
  return (
    <Card onPress={() => openNotification(notification)}>
      <View style={layout.tightStack}>
        <View style={layout.spreadRow}>
          <AppText variant="strong">{notification.title}</AppText>
          {!notification.read && <Tag label="New" tone="accent" />}
        </View>
        <SecondaryText>{notification.body}</SecondaryText>
        <SecondaryText variant="caption">{formatInstant(notification.at)}</SecondaryText>
      </View>
    </Card>
  );
}

const renderNotification = ({ item }) => <NotificationCard notification={item} />;

export function NotificationListScreen({ navigation }) {
  const query = useNotificationList();
  const markRead = useMarkRead();
  const newestId = query.data?.[0]?.id;
  const hasUnread = useUnreadCount() > 0;
  // A driver gets a notification for every stop and taps few of them, so a visit to the list clears the badge.
  useEffect(() => {
    if (!hasUnread) return undefined;
    return navigation.addListener('beforeRemove', () => markRead({ id: newestId, includesOlder: true }));
  }, [hasUnread, markRead, navigation, newestId]);

  return (
    <Screen title="Notifications">
      <QueryList
        query={query}
        renderItem={renderNotification}
        emptyState={<EmptyState icon="notifications-outline" message="No notifications yet." />}
      />
    </Screen>
  );
}
