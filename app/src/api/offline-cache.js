// Keeps the answers that offline work needs in the account's private storage.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { DAY, SECOND } from '#rules/time.js';
import { queryClient } from './queries';

/** Characters kept of each resource. Each is sealed apart, so that a new message never re-encrypts the rest. */
const BUDGETS = {
  sessions: 300_000,
  'availability-rules': 30_000,
  'availability-blocks': 30_000,
  'chat-threads': 200_000,
  'session-notes': 120_000,
  patients: 60_000,
  prescriptions: 120_000,
};
const KEPT_FOR = 30 * DAY;
const SAVE_EVERY = 2 * SECOND;
// Raise it when a kept reply changes shape.
const FORMAT = '1';

const isWithdrawn = error => [403, 404].includes(error?.status);

const isWorthKeeping = ({ queryKey: [, , params], state, gcTime }) =>
  state.dataUpdatedAt > 0 && gcTime > 0 && !params?.q && !isWithdrawn(state.error);

const firstPageOf = data =>
  data?.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

// Whatever happened to it last, a restored answer is shown, and then fetched again.
const AS_RESTORED = {
  status: 'success',
  isInvalidated: true,
  error: null,
  fetchFailureReason: null,
  fetchMeta: null,
};

/** A list whose query has `meta.keptItems` is cut to that many. */
function asKept({ state, ...query }) {
  const data = query.meta?.keptItems ? state.data.slice(0, query.meta.keptItems) : state.data;
  return { ...query, state: { ...state, ...AS_RESTORED, data } };
}

/** What is in use comes first, then the most recently fetched, for as long as they fit. */
function serializeWithin(budget, { clientState, ...header }) {
  const inUse = ({ queryHash }) => Number(queryClient.getQueryCache().get(queryHash)?.isActive() ?? false);
  let room = budget;
  const queries = clientState.queries
    .sort((a, b) => inUse(b) - inUse(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(asKept)
    .filter(query => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...header, clientState: { queries, mutations: [] } });
}

const nameOf = resource => `cache.${resource}`;

const optionsFor = (storage, resource) => ({
  queryClient,
  buster: FORMAT,
  maxAge: KEPT_FOR,
  persister: createAsyncStoragePersister({
    storage,
    key: nameOf(resource),
    throttleTime: SAVE_EVERY,
    serialize: client => serializeWithin(BUDGETS[resource], client),
  }),
  dehydrateOptions: {
    shouldDehydrateQuery: query => query.queryKey[0] === resource && isWorthKeeping(query),
    serializeData: firstPageOf,
  },
});

let stopSaving;

/** Stops saving, and removes what was saved. The screens keep what they show. */
export function forgetSavedCache(storage) {
  stopSaving?.();
  return Promise.all(Object.keys(BUDGETS).map(resource => storage.removeItem(nameOf(resource))));
}

/** Replaces the query cache with an account's saved one, or with null empties it. */
export async function switchCache(storage) {
  stopSaving?.();
  queryClient.clear();
  if (!storage) return;

  // A save waits for its turn, by when the account may have closed.
  let open = true;
  const whileOpen = { ...storage, setItem: (name, text) => open && storage.setItem(name, text) };
  const options = new Map(Object.keys(BUDGETS).map(resource => [resource, optionsFor(whileOpen, resource)]));
  // A copy that cannot be read is removed, and fetched again.
  await Promise.allSettled([...options.values()].map(persistQueryClientRestore));

  // A refetch that finds nothing new keeps the same object, and is not saved again.
  const saved = new WeakMap();
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    const resource = options.get(query.queryKey[0]);
    if (!resource || !['updated', 'removed'].includes(type) || query.state.fetchStatus !== 'idle') return;
    const data = type === 'updated' && isWorthKeeping(query) ? query.state.data : undefined;
    if (type === 'updated' && data === saved.get(query) && !isWithdrawn(query.state.error)) return;
    saved.set(query, data);
    persistQueryClientSave(resource);
  });
  stopSaving = () => {
    open = false;
    unsubscribe();
  };
}
