import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createQueryClient } from '@/api/queryClient';

import { buildEntry, buildUser, KEN_ID, MIA_ID } from '../../dev/memory-api';
import { createPersistOptions } from './queryPersistence';

const account = { user: buildUser(), household: null };

async function saveCache(fillCache, options = {}) {
  const queryClient = createQueryClient();
  await fillCache(queryClient);
  await persistQueryClientSave({ queryClient, ...createPersistOptions(MIA_ID), ...options });
}

async function restoreData(queryKey, userId = MIA_ID) {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(userId) });
  return queryClient.getQueryData(queryKey);
}

beforeEach(() => AsyncStorage.clear());

it('restores a query whose last refetch failed', async () => {
  await saveCache(async (queryClient) => {
    queryClient.setQueryData(['/account'], account);
    const queryFn = () => Promise.reject(new Error('offline'));
    await queryClient.prefetchQuery({ queryKey: ['/account'], queryFn, staleTime: 0 });
  });

  expect(await restoreData(['/account'])).toEqual(account);
});

it("does not restore one user's cache for another", async () => {
  await saveCache((queryClient) => queryClient.setQueryData(['/account'], account));

  expect(await restoreData(['/account'], KEN_ID)).toBeUndefined();
});

it('drops a query that breaks the contract, and keeps the others', async () => {
  await saveCache((queryClient) => {
    queryClient.setQueryData(['/home'], { earnings: 'none' });
    queryClient.setQueryData(['/account'], account);
  });

  expect(await restoreData(['/home'])).toBeUndefined();
  expect(await restoreData(['/account'])).toEqual(account);
});

it('drops a cache of another version', async () => {
  await saveCache((queryClient) => queryClient.setQueryData(['/account'], account), {
    buster: '0',
  });

  expect(await restoreData(['/account'])).toBeUndefined();
});

it('drops an unused query after a week', async () => {
  const updatedAt = Date.now() - 8 * 24 * 3_600_000;
  await saveCache((queryClient) => queryClient.setQueryData(['/account'], account, { updatedAt }));

  expect(await restoreData(['/account'])).toBeUndefined();
});

it('restores only the first page of a paged list', async () => {
  const pages = ['second', null].map((nextCursor) => ({ items: [buildEntry()], nextCursor }));
  await saveCache((queryClient) =>
    queryClient.setQueryData(['/entries', {}], { pages, pageParams: [null, 'second'] }),
  );

  expect(await restoreData(['/entries', {}])).toEqual({ pages: [pages[0]], pageParams: [null] });
});
