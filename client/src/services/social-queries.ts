import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { KEEP_OFFLINE, queryClient } from './queries';

export const conversationsQuery = queryOptions({
  queryKey: ['conversations'],
  queryFn: async ({ signal }) => (await api.conversations({ signal })).conversations,
  ...KEEP_OFFLINE,
});

export const friendsQuery = queryOptions({
  queryKey: ['friends', 'list'],
  queryFn: async ({ signal }) => (await api.friends({ signal })).friends,
});

export const requestsQuery = queryOptions({
  queryKey: ['friends', 'requests'],
  queryFn: ({ signal }) => api.friendRequests({ signal }),
});

export const noticesQuery = queryOptions({
  queryKey: ['notices'],
  queryFn: async ({ signal }) => (await api.notices({ signal })).notices,
});

/** The first keys of the queries that show how the driver stands to another. */
export const RELATION_KEYS = ['friends', 'person', 'conversations', 'notices'];

/** Cancels first, because invalidating does not repeat a first fetch that began before the change. */
export async function refreshKey(queryKey: string[]): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export async function refresh(...firstKeys: string[]): Promise<void> {
  await Promise.all(firstKeys.map((key) => refreshKey([key])));
}
