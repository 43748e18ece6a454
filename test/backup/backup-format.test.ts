import { convertFromBackup, convertToBackup } from '../../src/backup/backup-format';
import { buildCollection, buildFavorite } from '../favorites/build-collection';
import { buildContent } from './build-content';

const FAVORITE = buildFavorite();
const EXTENDED_COLLECTION = buildCollection({
  favorites: [Object.assign({ rating: 5 }, FAVORITE)],
});

it('uploads no field that the API lacks', () => {
  expect(
    convertToBackup(buildContent({ favorites: EXTENDED_COLLECTION.favorites })).favorites,
  ).toEqual([FAVORITE]);
});

it('restores no field that the app lacks', () => {
  const metadata = { userId: 'user-1', version: 1, createdAt: FAVORITE.addedAt, sizeBytes: 1 };

  expect(convertFromBackup({ ...EXTENDED_COLLECTION, ...metadata }).collection.favorites).toEqual([
    FAVORITE,
  ]);
});
