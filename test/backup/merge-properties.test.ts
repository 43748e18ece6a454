import fc from 'fast-check';

import type { BackupContent } from '../../src/backup/backup-content';
import { findDifference, isEmptyDifference } from '../../src/backup/compare-content';
import { mergeContent, type ContentMerge } from '../../src/backup/merge-content';
import { UNSORTED_FOLDER, type Favorite } from '../../src/favorites/collection';
import { isSameSong } from '../../src/songs/song-identity';
import { buildFavorite, buildFolder, buildFolders, buildUuid } from '../favorites/build-collection';
import { buildHistory } from '../history/build-history';
import {
  KY_SONG,
  MR_SONG,
  OTHER_KY_SONG,
  relistSong,
  TJ_SONG,
  unlinkSong,
} from '../songs/saved-song-samples';
import { buildSong } from '../support/build-song';
import { buildContent, buildVideoRefs } from './build-content';

const RUN_PARAMETERS = { seed: 1, numRuns: 100 };
const SONGS = [
  TJ_SONG,
  KY_SONG,
  MR_SONG,
  OTHER_KY_SONG,
  relistSong(TJ_SONG, '98'),
  relistSong(unlinkSong(KY_SONG), '99'),
  buildSong(),
];
const MEMOS = ['', '1절', '1절만', '간주 점프 / 1절만', '가'.repeat(60), '나'.repeat(98)];

// Both sides draw from few IDs and names, so they share records, and rename and reuse folders.
const foldersArbitrary = fc
  .tuple(
    fc.shuffledSubarray(['Duets', '발라드', '회식', 'Rock']),
    fc.constantFrom(0, 0, 0, 45),
    fc.boolean(),
  )
  .map(([names, fillerCount, isUpperCase]) => [
    ...names.map((name, index) =>
      buildFolder({
        id: buildUuid(`folder ${index}`),
        name: isUpperCase ? name.toUpperCase() : name,
      }),
    ),
    ...buildFolders(fillerCount === 0 ? 0 : 49 - names.length),
  ]);

function generateFavorites(folderIds: string[]): fc.Arbitrary<Favorite[]> {
  const fields = fc.record({
    song: fc.constantFrom(...SONGS),
    idSuffix: fc.boolean(),
    folderIds: fc.subarray(folderIds, { minLength: 1 }),
    sortOrder: fc.nat(5),
    keyOffset: fc.integer({ min: -1, max: 2 }),
    memo: fc.constantFrom(...MEMOS),
    savedVideos: fc.subarray(buildVideoRefs(...'abcdefg'), { maxLength: 5 }),
  });
  return fc.uniqueArray(
    fields.map(({ idSuffix, ...overrides }) =>
      buildFavorite({ ...overrides, id: buildUuid(`${overrides.song.id} ${idSuffix}`) }),
    ),
    { selector: favorite => favorite.songId, maxLength: SONGS.length },
  );
}

const contentArbitrary = foldersArbitrary.chain(folders =>
  fc
    .record({
      favorites: generateFavorites([UNSORTED_FOLDER, ...folders.slice(0, 5)].map(({ id }) => id)),
      history: fc
        .array(fc.tuple(fc.constantFrom(...SONGS), fc.nat(5)))
        .map(performances => buildHistory(...performances)),
      highestNote: fc.constantFrom(null, 69, 71),
    })
    .map(fields => buildContent({ ...fields, folders })),
);

function mergeSides(phone: BackupContent, backup: BackupContent): ContentMerge {
  let idCount = 0;
  return mergeContent(phone, backup, () => buildUuid(`new ${idCount++}`));
}

function assertOnMerges(
  checkMerge: (result: ContentMerge, phone: BackupContent, backup: BackupContent) => void,
): void {
  const property = fc.property(contentArbitrary, contentArbitrary, (phone, backup) =>
    checkMerge(mergeSides(phone, backup), phone, backup),
  );
  fc.assert(property, RUN_PARAMETERS);
}

/** Lists each thing that the user saved, such as `myhand folder duets`, without the merge code. */
function listFacts({ collection, history, highestNote }: BackupContent): string[] {
  const namesById = new Map(collection.folders.map(({ id, name }) => [id, name.toLowerCase()]));
  const favoriteFacts = collection.favorites.flatMap(favorite =>
    [
      ...favorite.folderIds.map(id => `folder ${namesById.get(id)}`),
      ...favorite.savedVideos.map(({ videoId }) => `video ${videoId}`),
      ...listMemoFacts(favorite.memo),
      ...(favorite.keyOffset === 0 ? [] : [`key ${favorite.keyOffset}`]),
    ].map(fact => `${nameSong(favorite.songSnapshot)} ${fact}`),
  );
  return [
    ...Array.from(namesById.values(), name => `folder ${name}`),
    ...favoriteFacts,
    ...history.songs.flatMap(({ song, performances }) =>
      performances.map(({ sungAt }) => `${nameSong(song)} sung ${sungAt}`),
    ),
    ...(highestNote === null ? [] : [`note ${highestNote}`]),
  ];
}

function nameSong(song: Favorite['songSnapshot']): string | undefined {
  return SONGS.find(other => isSameSong(other, song))?.id;
}

/** A second key is in the memo as `KY +1`. */
function listMemoFacts(memo: string): string[] {
  const texts = MEMOS.flatMap(text => text.split(' / ')).filter(
    text => text && memo.includes(text),
  );
  const keys = Array.from(memo.matchAll(/(?:TJ|KY) ([+-]\d)/g), ([, key]) => `key ${Number(key)}`);
  return [...texts.map(text => `memo ${text}`), ...keys];
}

function listReportedFacts({ conflicts }: ContentMerge): string[] {
  return [
    ...conflicts.memos.flatMap(({ favorite, text }) =>
      listMemoFacts(text).map(fact => `${nameSong(favorite.songSnapshot)} ${fact}`),
    ),
    ...conflicts.videos.map(
      ({ favorite, video }) => `${nameSong(favorite.songSnapshot)} video ${video.videoId}`,
    ),
    ...conflicts.folders.flatMap(({ name }) =>
      ['', ...SONGS.map(({ id }) => `${id} `)].map(song => `${song}folder ${name.toLowerCase()}`),
    ),
    `note ${conflicts.highestNote}`,
  ];
}

it('loses nothing of the phone', () => {
  assertOnMerges(({ content }, phone) => {
    expect(listFacts(content)).toEqual(expect.arrayContaining(listFacts(phone)));
  });
});

it('loses nothing of the backup that it does not report', () => {
  assertOnMerges((result, _phone, backup) => {
    expect([...listFacts(result.content), ...listReportedFacts(result)]).toEqual(
      expect.arrayContaining(listFacts(backup)),
    );
  });
});

it('changes nothing when it is repeated', () => {
  assertOnMerges(({ content }, _phone, backup) => {
    expect(mergeSides(content, backup).content).toEqual(content);
  });
});

it('changes nothing when both sides are equal', () => {
  assertOnMerges((_result, phone) => {
    expect(mergeSides(phone, phone).content).toEqual(phone);
  });
});

it('gives a collection within the limits, with unique IDs and no missing folder', () => {
  assertOnMerges(({ content }) => {
    const { folders, favorites } = content.collection;
    const folderIds = new Set(folders.map(({ id }) => id));
    const invalidFavorites = favorites.filter(
      favorite =>
        favorite.memo.length > 100 ||
        favorite.savedVideos.length > 5 ||
        favorite.folderIds.length === 0 ||
        favorite.folderIds.some(id => !folderIds.has(id)),
    );

    expect({ folderCount: folders.length, invalidFavorites }).toEqual({
      folderCount: Math.min(folderIds.size, 50),
      invalidFavorites: [],
    });
  });
});

it('leaves nothing to show as only on the phone', () => {
  assertOnMerges(({ content }, phone) => {
    expect(isEmptyDifference(findDifference(phone, content))).toBe(true);
  });
});
