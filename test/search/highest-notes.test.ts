import { getRowSong } from '../../src/search/brand-index';
import { hasHighestNotes, listRowsUpToNote } from '../../src/search/index/search-index';
import type { Song } from '../../src/songs/song';
import { buildIndex } from './build-index';

function listTitles(songs: Partial<Song>[], maxNote: number): string[] {
  const brandIndex = buildIndex(songs);
  return listRowsUpToNote(brandIndex.index, maxNote).map(row => getRowSong(brandIndex, row).title);
}

it('lists the songs up to a note, best known first', () => {
  const songs = [
    { title: 'lower', highestNote: 67, popularity: 1 },
    { title: 'equal', highestNote: 69, popularity: 2 },
    { title: 'higher', highestNote: 70, popularity: 3 },
  ];

  expect(listTitles(songs, 69)).toEqual(['equal', 'lower']);
});

it('omits the songs without a note, over several blocks', () => {
  const songs = [...Array<Partial<Song>>(200).fill({}), { title: 'known', highestNote: 60 }];

  expect(listTitles(songs, 69)).toEqual(['known']);
});

it('lists a work once', () => {
  const songs = [
    { title: 'MR', workId: 'work', highestNote: 69, popularity: 1 },
    { title: 'original', workId: 'work', highestNote: 69, popularity: 2 },
  ];

  expect(listTitles(songs, 69)).toEqual(['original']);
});

it('has no notes if no song has one', () => {
  expect(hasHighestNotes(buildIndex([{}]).index)).toBe(false);
});
