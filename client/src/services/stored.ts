import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { onSessionEnd } from './session';

const NAMES = [
  'activity-disclosed',
  'activity-draft',
  'chat-drafts',
  'location-sent',
  'notifications',
  'outbox',
  'preferences',
  'saved-chats',
  'square',
] as const;

// A store's module loads with the first screen that needs it, which this launch may never have opened.
onSessionEnd(() => void AsyncStorage.multiRemove(NAMES));

export type Stored<T> = StoreApi<T> & { loaded: Promise<void> };

/** State that survives a restart and is wiped at sign-out. Read it in React with zustand's `useStore`. */
export function stored<T extends object>(name: (typeof NAMES)[number], initial: T): Stored<T> {
  const store = createStore(
    persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
  );
  onSessionEnd(() => store.setState(initial, true));
  return Object.assign(store, { loaded: Promise.resolve(store.persist.rehydrate()) });
}
