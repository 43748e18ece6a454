import { romanize } from 'es-hangul';

import { normalizeText } from './normalize';
import { createSongSummary, type SavedSong } from './saved-song';
import { getMainTitle, type Performer, type Song } from './song';

const HANGUL_SYLLABLE = /[가-힣]/;
export const SONG_NAME_SEPARATOR = ' · ';

/** A saved song that has left the catalog has only the required fields. */
export type DisplayedSong = Pick<Song, 'brand' | 'number' | 'title' | 'artist'> & Partial<Song>;

function isWholeCredit(name: string, song: DisplayedSong): boolean {
  return normalizeText(name) === normalizeText(song.artist);
}

/**
 * Returns the names of all performers, such as `에픽하이, 윤하` for `에픽하이(Feat.윤하)`. A credit
 * that is just one name of a sole performer, such as `NewJeans`, stays as the machine shows it.
 */
export function formatArtist(song: DisplayedSong): string {
  const [lead, ...others] = song.performers ?? [];
  if (!lead || (others.length === 0 && lead.aliases?.some(name => isWholeCredit(name, song)))) {
    return song.artist;
  }
  return [lead, ...others].map(({ name }) => name).join(', ');
}

/** Returns the other true names of a performer of `song`, without the nicknames that follow them. */
export function listTrueAliases({ aliases = [] }: Performer, song: DisplayedSong): string[] {
  // `artistAliases` has every true name except the one in the credit.
  const lastTrueIndex = aliases
    .map(name => song.artistAliases?.includes(name) || isWholeCredit(name, song))
    .lastIndexOf(true);
  return aliases.slice(0, lastTrueIndex + 1);
}

/** Returns how a reader of `language` pronounces a title in another script. */
export function getTitleReading(song: DisplayedSong, language: string): string | undefined {
  if (language === 'ko') {
    return song.koreanTitle;
  }
  const title = getMainTitle(song);
  // Without a `workId` the title is as listed, with its annotations and often without spaces.
  if (song.workId === undefined || !HANGUL_SYLLABLE.test(title)) {
    return undefined;
  }
  return romanize(title).replace(/^./, letter => letter.toUpperCase());
}

/** Returns the subtitle, unless it only repeats the series. */
export function getDistinctSubtitle({ subtitle, series }: DisplayedSong): string | undefined {
  return subtitle && normalizeText(subtitle) !== normalizeText(series ?? '') ? subtitle : undefined;
}

/** Returns, for example, `소주 한잔 (MR)`. */
export function formatSongTitle(song: SavedSong): string {
  return getMainTitle(song) + (song.versionLabel ? ` (${song.versionLabel})` : '');
}

/** Returns, for example, `소주 한잔 (MR) · 임창정`. */
export function formatSongName(song: SavedSong): string {
  return [formatSongTitle(song), formatArtist(createSongSummary(song))]
    .filter(Boolean)
    .join(SONG_NAME_SEPARATOR);
}
