// What the hooks in services/ are built on. A query's key starts with its path's first segment, its "resource".
import {
  focusManager,
  onlineManager,
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { watchForeground } from '@device/foreground';
import { onConnectionChange } from '@store/connection';
import { DAY, SECOND } from '#rules/time.js';
import { api } from './client';

onlineManager.setEventListener(onConnectionChange);
focusManager.setEventListener(watchForeground);

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure shows Retry at once, and an action is never held back to fire later by itself.
    queries: {
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 10 * SECOND,
      gcTime: DAY,
    },
    mutations: { networkMode: 'always' },
  },
});

export const keyOf = (path, params = {}) => [path.split('/')[1], path, params];

export const refetchResources = (...resources) =>
  Promise.all(resources.map(resource => queryClient.invalidateQueries({ queryKey: [resource] })));

export const flattenPages = ({ pages }) => pages.flatMap(page => page.items);

/** A session that a cached list shows must open offline too, since its notes are reached through it. */
function findListedSession(path) {
  const id = /^\/sessions\/([^/]+)$/.exec(path)?.[1];
  if (!id) return undefined;
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['sessions', '/sessions'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state: { data = [] } }) => (data.pages ? flattenPages(data) : data))
    .find(session => session.id === id);
}

export const useRemote = (path, params, options) =>
  useQuery({
    queryKey: keyOf(path, params),
    queryFn: () => api.get(path, params),
    initialData: () => findListedSession(path),
    initialDataUpdatedAt: 0,
    ...options,
  });

/** A list that grows on demand. `data` is the items so far. */
export const usePages = (path, params, options) =>
  useInfiniteQuery({
    queryKey: [...keyOf(path, params), 'pages'],
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.next_cursor,
    select: flattenPages,
    ...options,
  });

async function fetchAll(path, params, cursor) {
  const page = await api.get(path, { ...params, cursor, limit: 200 });
  return page.next_cursor ? [...page.items, ...(await fetchAll(path, params, page.next_cursor))] : page.items;
}

/** A list that a screen needs whole, such as one week's sessions. `data` is the items. */
export const useWholeList = (path, params, options) =>
  useQuery({
    queryKey: [...keyOf(path, params), 'whole'],
    queryFn: () => fetchAll(path, params),
    ...options,
  });

/** A change. It refetches the resources that it `changes`, after a failure too, since a lost reply may hide a success. */
export const useAction = (perform, changes = []) =>
  useMutation({
    mutationFn: perform,
    onSettled() {
      refetchResources(...changes);
    },
  });
