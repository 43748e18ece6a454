import { useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '../services/create-store-context';
import type { Choices } from './review';

interface ListDraftState {
  text: string;
  choices: Choices;
  /** Another text discards the choices. */
  setText: (text: string) => void;
  addChoices: (choices: Choices) => void;
}

function createListDraftStore(): StoreApi<ListDraftState> {
  return createStore<ListDraftState>(set => ({
    text: '',
    choices: {},
    setText: text => set(state => (text === state.text ? state : { text, choices: {} })),
    addChoices: choices => set(state => ({ choices: { ...state.choices, ...choices } })),
  }));
}

const draftContext = createStoreContext<ListDraftState>('list draft');
export const useListDraftStore = draftContext.useStore;
export const useListDraft = draftContext.useSelector;

/** Holds the pasted list in memory until it is saved, so that leaving its screens loses nothing. */
export function ListDraftProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createListDraftStore);
  return <draftContext.Context value={store}>{children}</draftContext.Context>;
}
