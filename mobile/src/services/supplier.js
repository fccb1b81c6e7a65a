import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useListQuery } from './listQueries';
import { queryKeys } from './queryKeys';

export function useSupplierConfig() {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: queryKeys.config,
    async queryFn() {
      const { serverTime, ...config } = await apiClient.get('/config');
      // Measured on arrival, the offset lags the server, so the app never turns the day before the server does.
      return { ...config, clockOffsetMs: Date.parse(serverTime) - Date.now() };
    },
  });
}

export function useProducts() {
  return useListQuery(queryKeys.products, '/products');
}
