// Zustand stores that belong to the signed-in account, and are kept in its private storage.
import { create } from 'zustand';

const SAVE_DELAY_MS = 250;
const stores = [];

/** `store.flush()` saves at once, for a change that must be on disk before the next step. */
export function createPrivateStore(name, initialState) {
  const store = create(() => initialState);
  let storage = null;
  let timer = null;

  store.flush = async () => {
    clearTimeout(timer);
    timer = null;
    await storage?.setItem(name, JSON.stringify(store.getState()));
  };
  store.subscribe(() => {
    if (storage) timer ??= setTimeout(store.flush, SAVE_DELAY_MS);
  });

  stores.push(async nextStorage => {
    if (timer) await store.flush();
    storage = null;
    const saved = await nextStorage?.getItem(name);
    store.setState({ ...initialState, ...(saved && JSON.parse(saved)) }, true);
    storage = nextStorage;
  });
  return store;
}

/** Loads every private store from an account's storage, or with null empties them. */
export const switchPrivateStores = storage => Promise.all(stores.map(switchTo => switchTo(storage)));
