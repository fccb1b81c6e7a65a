import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from './deviceState';
import { usePagedQuery } from './listQueries';
import { truncatePages } from './queryCache';
import { queryKeys } from './queryKeys';

const selectUnreadCount = ({ pages }) => pages[0].unreadCount;

export function useUnreadCount() {
  return usePagedQuery(queryKeys.notifications, '/notifications', { select: selectUnreadCount }).data ?? 0;
}

export function useNotificationList() {
  const queryClient = useQueryClient();
  // The bell shares this query, and each of its refetches would request every page that the list had loaded.
  useEffect(
    () => () =>
      queryClient.setQueryData(queryKeys.notifications, (data) => data && truncatePages(data, 1), {
        updatedAt: queryClient.getQueryState(queryKeys.notifications)?.dataUpdatedAt,
      }),
    [queryClient],
  );
  return usePagedQuery(queryKeys.notifications, '/notifications');
}

/**
 * Returns `markRead({ id, includesOlder })`. Unlike those of `useWrite`, its calls may overlap.
 * A failed call only leaves the notification unread.
 */
export function useMarkRead() {
  const { apiClient, invalidateResources } = useServices();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    mutationFn: ({ id, includesOlder }) => apiClient.post(`/notifications/${id}/read`, { includesOlder }),
    onSettled: () => invalidateResources(['notifications']),
  });
  return (variables) => isOnline && mutate(variables);
}
