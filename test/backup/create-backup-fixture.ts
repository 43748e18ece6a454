import { createBackupClient, type BackupResult } from '../../src/backup/backup-client';
import type { BackupReview, ReviewDecision } from '../../src/backup/backup-review';
import type { FavoritesCollection } from '../../src/favorites/collection';
import { createFavoritesStore } from '../../src/favorites/favorites-store';
import { createHistoryStore } from '../../src/history/history-store';
import { createSongMatchesStore } from '../../src/songs/song-matches';
import { createAccountFixture } from '../account/create-account-fixture';
import { buildCollection, buildFavorites } from '../favorites/build-collection';
import { writeCollection } from '../favorites/seed-favorites';

export function buildCollectionOfSize(favoriteCount: number): FavoritesCollection {
  return buildCollection({ favorites: buildFavorites(favoriteCount) });
}

export function getReview(result: BackupResult): BackupReview {
  if (result.status !== 'review_required') {
    throw new Error(`Expected a review, got status=${result.status}`);
  }
  return result.review;
}

/** Returns a signed-in phone that holds `collection`. */
export async function createBackupFixture(collection: FavoritesCollection) {
  const fixture = await createAccountFixture();
  await fixture.signIn();
  await writeCollection(fixture.services.keyValueStorage, collection);
  const favoritesStore = createFavoritesStore(fixture.services.keyValueStorage);
  await favoritesStore.getState().loadCollection();
  const matchesStore = createSongMatchesStore(fixture.services.keyValueStorage);
  await matchesStore.getState().loadCollection();
  const historyStore = createHistoryStore(fixture.services.keyValueStorage);
  await historyStore.getState().loadCollection();
  const stores = { ...fixture, favoritesStore, historyStore, matchesStore };
  const client = createBackupClient(fixture.accountClient, stores);

  return {
    ...stores,
    ...client,
    setFavorites: (next: FavoritesCollection) => favoritesStore.getState().applyEdit(() => next),
    confirmUpload: async (choice: ReviewDecision['choice']) =>
      client.uploadBackup({ review: getReview(await client.uploadBackup()), choice }),
    confirmRestore: async (choice: ReviewDecision['choice']) =>
      client.restoreBackup({ review: getReview(await client.restoreBackup()), choice }),
  };
}
