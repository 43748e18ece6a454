import { createBackupClient } from '../../src/backup/backup-client';
import type { FavoritesCollection } from '../../src/favorites/collection';
import { createFavoritesStore } from '../../src/favorites/favorites-store';
import { createSongMatchesStore } from '../../src/songs/song-matches';
import { createAccountFixture } from '../account/create-account-fixture';
import { buildCollection, buildFavorites } from '../favorites/build-collection';
import { writeCollection } from '../favorites/seed-favorites';

export function buildCollectionOfSize(favoriteCount: number): FavoritesCollection {
  return buildCollection({ favorites: buildFavorites(favoriteCount) });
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
  const dependencies = { ...fixture, favoritesStore, matchesStore };
  return { ...dependencies, ...createBackupClient(dependencies) };
}
