import { Buffer } from 'node:buffer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createApiClient } from '../src/services/apiClient';
import { createInvalidator } from '../src/services/invalidation';
import { createPersistOptions, createQueryClient } from '../src/services/queryCache';
import { queryKeys } from '../src/services/queryKeys';
import { shiftDate } from '../src/utils/dates';
import { API_URL } from './support/network';
import { config, createStop, startedBooking, TODAY } from './support/records';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;
const STOPS_PER_DAY = 150;

test('three days of 150 stops with notes in Bengali fit in one Android storage value', async () => {
  const text = 'গেটের পাশে রাখুন '.repeat(7);
  const stop = createStop({
    ...startedBooking,
    note: text,
    notes: [{ ...startedBooking.notes[0], text }],
    addressSnapshot: { ...startedBooking.addressSnapshot, line1: text, instructions: text },
  });
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.config, config);
  for (const dayCount of [-1, 0, 1]) {
    queryClient.setQueryData(queryKeys.stops(shiftDate(TODAY, dayCount)), Array(STOPS_PER_DAY).fill(stop));
  }
  const detailCount = 2 * STOPS_PER_DAY;
  for (let index = 0; index < detailCount; index += 1) {
    jest.advanceTimersByTime(60_000);
    queryClient.setQueryData(queryKeys.booking(index), stop);
  }
  const persistOptions = createPersistOptions(queryClient, AsyncStorage);
  await persistQueryClientSave({ queryClient, ...persistOptions });
  expect(Buffer.byteLength(await AsyncStorage.getItem('query-cache'))).toBeLessThan(
    ANDROID_VALUE_LIMIT_BYTES,
  );

  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...persistOptions });
  expect(restoredClient.getQueryData(queryKeys.stops(TODAY))).toHaveLength(STOPS_PER_DAY);
  expect(restoredClient.getQueryData(queryKeys.booking(detailCount - 1))).toEqual(stop);
});

test('a change during the first fetch of a query without observers leaves that query invalidated', async () => {
  const queryClient = createQueryClient();
  const queryKey = queryKeys.stops(TODAY);
  queryClient.prefetchQuery({
    queryKey,
    queryFn: () => new Promise((resolve) => setTimeout(resolve, 5000, [])),
  });
  createInvalidator(queryClient)(['deliveries']);
  await jest.advanceTimersByTimeAsync(6000);
  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: [], isInvalidated: true });
});

test.each([
  ['reaches its own sign-in', 'first-token', startedBooking],
  ['is withheld from the next sign-in', 'next-token', undefined],
])('the saved booking in an error reply %s', async (description, tokenAtReply, expected) => {
  let token = 'first-token';
  const apiClient = createApiClient({ apiUrl: API_URL, getToken: () => token });
  function rejectRequest(requestConfig) {
    token = tokenAtReply;
    const data = { code: 'idempotency_key_reused', savedResult: startedBooking };
    return Promise.reject({ response: { status: 409, headers: {}, config: requestConfig, data } });
  }
  await expect(apiClient.post('/bookings', {}, { adapter: rejectRequest })).rejects.toHaveProperty(
    'savedResult',
    expected,
  );
});
