import { createContext, useContext, type Context } from 'react';
import { useStore as useZustandStore, type StoreApi } from 'zustand';

interface StoreBindings<State> {
  Context: Context<StoreApi<State> | null>;
  /** Returns the store without subscribing to it. */
  useStore: () => StoreApi<State>;
  /** Subscribes to the result of `selector`, which must be referentially stable. */
  useSelector: <Selection>(selector: (state: State) => Selection) => Selection;
}

/** Creates the context and hooks for a store that exists once per `App` instance. */
export function createStoreContext<State>(storeName: string): StoreBindings<State> {
  const StoreContext = createContext<StoreApi<State> | null>(null);

  function useStore(): StoreApi<State> {
    const store = useContext(StoreContext);
    if (store === null) {
      throw new Error(`No provider is mounted for storeName=${storeName}`);
    }
    return store;
  }

  function useSelector<Selection>(selector: (state: State) => Selection): Selection {
    return useZustandStore(useStore(), selector);
  }

  return { Context: StoreContext, useStore, useSelector };
}
