import type { StoreApi } from 'zustand';

import type { EditResult, FavoritesState } from '../favorites/favorites-store';
import type { HistoryState } from '../history/history-store';
import type { Settings } from '../settings/settings';
import type { SettingsState } from '../settings/settings-store';
import type { SongMatchesState } from '../songs/song-matches';
import type { BackupContent } from './backup-content';

export interface PhoneStores {
  favoritesStore: StoreApi<FavoritesState>;
  historyStore: StoreApi<HistoryState>;
  matchesStore: StoreApi<SongMatchesState>;
  settingsStore: StoreApi<SettingsState>;
}

function listCollectionStates({ favoritesStore, historyStore, matchesStore }: PhoneStores) {
  return [favoritesStore.getState(), historyStore.getState(), matchesStore.getState()];
}

/** Also repeats a read that failed at launch. Resolves to whether all the content is readable. */
export async function loadPhoneContent(stores: PhoneStores): Promise<boolean> {
  await Promise.all(listCollectionStates(stores).map(state => state.loadCollection()));
  return listCollectionStates(stores).every(state => state.loadStatus === 'loaded');
}

export function hasDamageNotice(stores: PhoneStores): boolean {
  return listCollectionStates(stores).some(state => state.hasDamageNotice);
}

export function getPhoneContent(stores: PhoneStores): BackupContent {
  return {
    collection: stores.favoritesStore.getState().collection,
    matches: stores.matchesStore.getState().collection.matches,
    history: stores.historyStore.getState().collection,
    highestNote: stores.settingsStore.getState().highestNote,
  };
}

async function undoEdits(results: EditResult[]): Promise<EditResult | undefined> {
  const undoResults = await Promise.all(
    results.map(result => (result.status === 'saved' ? result.undo() : undefined)),
  );
  return undoResults.find(result => result?.status === 'failed') ?? undoResults[0];
}

/**
 * Replaces the loaded content in one tick, so no edit can come between two stores, and then applies
 * `settingsChanges`. If one write fails, the others are undone.
 */
export async function replacePhoneContent(
  { favoritesStore, historyStore, matchesStore, settingsStore }: PhoneStores,
  { collection, history, matches, highestNote }: BackupContent,
  settingsChanges: Partial<Settings>,
): Promise<EditResult> {
  const results = await Promise.all([
    favoritesStore.getState().applyEdit(() => collection),
    historyStore.getState().applyEdit(() => history),
    matchesStore.getState().applyEdit(() => ({ matches })),
  ]);
  const failure = results.find(result => result.status === 'failed');
  if (failure) {
    await undoEdits(results);
    return failure;
  }

  const changes = { ...settingsChanges, highestNote };
  const { updateSettings, ...settings } = settingsStore.getState();
  const previousValues = Object.entries(settings).filter(([name]) => name in changes);
  await updateSettings(changes);
  return {
    status: 'saved',
    undo: async () => {
      await updateSettings(Object.fromEntries(previousValues));
      return (await undoEdits(results)) ?? results[0];
    },
  };
}
