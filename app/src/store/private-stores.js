// Zustand stores that belong to the signed-in account, and are kept in its private storage.
import { create } from 'zustand';
import { i18n } from '@config/i18n';
import { watchForeground } from '@device/foreground';
import { toast } from './overlays';

// Encrypting takes a moment, so it waits for a pause in the typing, though never for long.
const PAUSE_MS = 250;
const LONGEST_WAIT_MS = 2000;

const stores = [];

/** `store.flush()` saves at once, for a change that must be on disk before the next step. */
export function createPrivateStore(name, initialState) {
  const store = create(() => initialState);
  let storage = null;
  let pause = null;
  let deadline = null;

  store.flush = async () => {
    clearTimeout(pause);
    clearTimeout(deadline);
    deadline = null;
    await storage?.setItem(name, JSON.stringify(store.getState()));
  };
  const save = () => store.flush().catch(() => toast(i18n.t('notKept'), 'danger'));
  store.subscribe(() => {
    if (!storage) return;
    clearTimeout(pause);
    pause = setTimeout(save, PAUSE_MS);
    deadline ??= setTimeout(save, LONGEST_WAIT_MS);
  });

  const saveChanges = () => deadline && save();
  async function switchTo(nextStorage) {
    await saveChanges();
    storage = null;
    const saved = await nextStorage?.getItem(name);
    store.setState({ ...initialState, ...(saved && JSON.parse(saved)) }, true);
    storage = nextStorage;
  }
  stores.push({ saveChanges, switchTo });
  return store;
}

/** Loads every private store from an account's storage, or with null empties them. */
export const switchPrivateStores = storage => Promise.all(stores.map(store => store.switchTo(storage)));

/** An app that leaves the screen may never run another timer. Gives a function that stops it. */
export const saveOnLeaving = () => watchForeground(() => stores.forEach(store => store.saveChanges()));
