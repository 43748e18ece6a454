import type { FavoritesCollection } from '../../src/favorites/collection';
import { readCollection } from '../favorites/seed-favorites';
import type { TestEnvironment } from './create-test-environment';

export function readStoredCollection({ services }: TestEnvironment): Promise<FavoritesCollection> {
  return readCollection(services.keyValueStorage);
}
