import type { FavoritesCollection } from '../../src/favorites/collection';
import { loadCollection } from '../../src/favorites/load-collection';
import type { TestEnvironment } from './create-test-environment';

export async function readStoredCollection({
  services,
}: TestEnvironment): Promise<FavoritesCollection> {
  return (await loadCollection(services.keyValueStorage)).collection;
}
