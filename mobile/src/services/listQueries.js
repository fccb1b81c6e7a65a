import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** A query whose data is the reply's `items`. */
export function useListQuery(queryKey, path, params, queryOptions) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey,
    queryFn: async () => (await apiClient.get(path, { params })).items,
    ...queryOptions,
  });
}

export function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** A cursor-paginated query. Without `select`, its data is the items of all loaded pages. */
export function usePagedQuery(queryKey, path, { params, select = flattenPages } = {}) {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => apiClient.get(path, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select,
  });
}
