import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { onSessionEnd } from './session';

export type Stored<T> = StoreApi<T> & { loaded: Promise<void> };

/** State that survives a restart and is wiped at sign-out. Read it in React with zustand's `useStore`. */
export function stored<T extends object>(name: string, initial: T): Stored<T> {
  const store = createStore(
    persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
  );
  onSessionEnd(() => store.setState(initial, true));
  return Object.assign(store, { loaded: Promise.resolve(store.persist.rehydrate()) });
}
