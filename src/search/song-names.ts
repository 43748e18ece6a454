import { getMainTitle, type Performer, type Song } from '../songs/song';
import { spellNumbers } from './spell-numbers';

export const NAME_FIELDS = ['title', 'artist', 'series'] as const;

export type NameField = (typeof NAME_FIELDS)[number];

/** What search reads of a song. A saved song that has left the catalog has only the required fields. */
export type SearchableSong = Pick<Song, 'number' | 'title' | 'artist'> & Partial<Song>;

export function listPerformerNames(performer: Performer): string[] {
  return [performer.name].concat(
    performer.aliases ?? [],
    performer.readings ?? [],
    spellNumbers(performer.name),
  );
}

function listTitleNames(song: SearchableSong): string[] {
  const names = [getMainTitle(song)].concat(
    song.koreanTitle ?? [],
    song.subtitle ?? [],
    song.titleAliases ?? [],
    song.titleReadings ?? [],
  );
  return names.concat(...names.map(spellNumbers));
}

/** Returns the names by which people call the title, artist or series of `song`, best first. */
export function listNames(song: SearchableSong, field: NameField): string[] {
  switch (field) {
    case 'title':
      return listTitleNames(song);
    case 'artist':
      return song.performers?.length
        ? song.performers.flatMap(listPerformerNames).concat(song.artistAliases ?? [])
        : [song.artist].concat(song.artistAliases ?? []);
    case 'series':
      return song.series === undefined ? [] : [song.series].concat(song.seriesAliases ?? []);
  }
}
