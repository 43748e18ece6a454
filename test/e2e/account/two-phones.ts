import { convertToBackup } from '../../../src/backup/backup-format';
import type { Favorite } from '../../../src/favorites/collection';
import { buildContent } from '../../backup/build-content';
import {
  buildCollection,
  buildFavorite,
  buildFavorites,
  buildFolder,
} from '../../favorites/build-collection';
import { serializeCollection } from '../../favorites/seed-favorites';
import { buildHistory } from '../../history/build-history';
import { buildSong } from '../../support/build-song';

const SHARED_FAVORITES = buildFavorites(38);
const WILDFLOWER = buildSong({ number: '38263', title: '야생화', artist: '박효신' });

function buildNamedFavorite(
  number: string,
  title: string,
  artist: string,
  fields: Partial<Favorite> = {},
): Favorite {
  return buildFavorite({ song: buildSong({ number, title, artist }), ...fields });
}

export const PHONE_ENTRIES = serializeCollection(
  buildCollection({
    favorites: [
      ...SHARED_FAVORITES,
      buildNamedFavorite('11491', '소주 한잔', '임창정', { keyOffset: -2, memo: '1절만' }),
      buildNamedFavorite('900001', '밤편지', '아이유'),
      buildNamedFavorite('900002', '가시', '버즈'),
    ],
  }),
);

export const OTHER_PHONE_BACKUP = convertToBackup(
  buildContent({
    folders: [buildFolder({ name: '회식 필승곡' })],
    favorites: [
      ...SHARED_FAVORITES,
      buildNamedFavorite('11491', '소주 한잔', '임창정', {
        keyOffset: -3,
        memo: '후렴 전에 숨을 크게 쉬고, 마지막 고음은 가성으로 넘기기. '.repeat(3).slice(0, 95),
      }),
      buildFavorite({ song: WILDFLOWER }),
      buildNamedFavorite('900003', '체념', '빅마마', { sortOrder: 1 }),
      buildNamedFavorite('900004', '고해', '임재범', { sortOrder: 2 }),
      buildNamedFavorite('900005', '좋니', '윤종신', { sortOrder: 3 }),
    ],
    history: buildHistory([WILDFLOWER, Date.UTC(2027, 0, 2)], [WILDFLOWER, Date.UTC(2027, 0, 7)]),
  }),
);
