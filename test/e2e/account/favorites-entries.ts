import { buildCollection, buildFavorites, buildFolders } from '../../favorites/build-collection';
import { serializeCollection } from '../../favorites/seed-favorites';

export const FAVORITES_ENTRIES = serializeCollection(
  buildCollection({ folders: buildFolders(4), favorites: buildFavorites(41) }),
);
