import { UNSORTED_FOLDER } from '../../../src/favorites/collection';
import { buildCollection, buildFavorite, buildFolder } from '../../favorites/build-collection';
import { serializeCollection } from '../../favorites/seed-favorites';
import { buildSong } from '../../support/build-song';

const BALLADS = buildFolder({ name: 'Ballads', sortOrder: 1 });
const DUETS = buildFolder({ name: 'Duets', sortOrder: 2 });
const PARTY_FOLDER = buildFolder({ name: '회식 필승곡', sortOrder: 3 });
const PRACTICE_FOLDER = buildFolder({
  name: '언젠가는 원키로 완창하고 싶은 고음 노래 연습 목록',
  sortOrder: 4,
});

// Songs of the sample catalog, except for number 99998. Each adopts the catalog's work ID.
const ROWS = [
  { number: '48879', title: '밤편지', artist: 'IU', folders: [BALLADS], keyOffset: -2 },
  { number: '49818', title: '좋니', artist: '윤종신', folders: [BALLADS], memo: '2절은 간주 점프' },
  { number: '38263', title: '야생화', artist: '박효신', folders: [BALLADS, PARTY_FOLDER] },
  { number: '99998', title: '옛 노래', artist: '한소리', folders: [BALLADS] },
  { number: '11019', title: '체념', artist: '빅마마', folders: [BALLADS] },
  { number: '32663', title: '잔소리', artist: 'IU(With 임슬옹(2AM))', folders: [DUETS] },
  { number: '911', title: '남행열차', artist: '김수희', folders: [PARTY_FOLDER] },
  { number: '786', title: '그대에게', artist: '무한궤도', folders: [PARTY_FOLDER] },
  { number: '14515', title: '응급실(쾌걸춘향OST)', artist: 'izi', folders: [UNSORTED_FOLDER] },
];

export const SAMPLE_FAVORITES_ENTRIES = serializeCollection(
  buildCollection({
    folders: [BALLADS, DUETS, PARTY_FOLDER, PRACTICE_FOLDER],
    favorites: ROWS.map(({ number, title, artist, folders, ...overrides }, sortOrder) =>
      buildFavorite({
        song: buildSong({ number, title, artist, workId: undefined }),
        folderIds: folders.map(folder => folder.id),
        sortOrder,
        ...overrides,
      }),
    ),
  }),
);
