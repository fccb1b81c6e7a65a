import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePagedQuery } from './listQueries';
import { truncatePages } from './queryCache';
import { queryKeys } from './queryKeys';
import { useWrite } from './useWrite';

const selectUnreadCount = ({ pages }) => pages[0].unreadCount;

export function useUnreadCount() {
  return usePagedQuery(queryKeys.notifications, '/notifications', { select: selectUnreadCount }).data ?? 0;
}

export function useNotificationList() {
  const queryClient = useQueryClient();
  // The bell shares this query, and each of its refetches would request every page that the list had loaded.
  useEffect(
    () => () => queryClient.setQueryData(queryKeys.notifications, (data) => data && truncatePages(data, 1)),
    [queryClient],
  );
  return usePagedQuery(queryKeys.notifications, '/notifications');
}

export function useReadNotification() {
  return useWrite({
    send: (apiClient, notificationId) => apiClient.post(`/notifications/${notificationId}/read`, {}),
    resources: ['notifications'],
  });
}
