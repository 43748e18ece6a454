import type { SavedSong } from './saved-song';
import { getLeadName, getMainTitle, type Performer } from './song';
import { formatArtist, getTitleReading, listTrueAliases, type DisplayedSong } from './song-display';

const KANA_OR_HAN = /[\u3040-\u30ff\u3400-\u9fff]/;
const HANGUL_SYLLABLE = /[가-힣]/;

function isReadable(text: string, language: string): boolean {
  return !KANA_OR_HAN.test(text) && (language === 'ko' || !HANGUL_SYLLABLE.test(text));
}

/**
 * Returns the first of `aliases` in a script that a reader of `language` knows, unless `name` is in
 * one. For `米津玄師` it is `요네즈 켄시` in Korean and `Kenshi Yonezu` in English.
 */
function findReadableAlias(
  name: string,
  aliases: readonly string[] | undefined,
  language: string,
): string | undefined {
  return isReadable(name, language)
    ? undefined
    : aliases?.find(alias => isReadable(alias, language));
}

/** Returns the reading of the title, or else its readable alias. */
export function findReadableTitle(song: DisplayedSong, language: string): string | undefined {
  return (
    getTitleReading(song, language) ??
    findReadableAlias(getMainTitle(song), song.titleAliases, language)
  );
}

/** Returns the credit with each performer's readable name: `Epik High, Younha` in English. */
export function getReadableArtist(song: DisplayedSong, language: string): string {
  const artist = formatArtist(song);
  if (isReadable(artist, language) || !song.performers?.length) {
    return artist;
  }
  return song.performers
    .map(({ name, aliases }) => findReadableAlias(name, aliases, language) ?? name)
    .join(', ');
}

/** Returns the readable name of the lead performer, which is the same for each of their credits. */
export function getReadableLeadName(song: SavedSong, language: string): string {
  const name = getLeadName(song);
  return findReadableAlias(name, song.performers?.[0]?.aliases, language) ?? name;
}

export function getReadableSeries(song: DisplayedSong, language: string): string | undefined {
  const { series, seriesAliases } = song;
  return series && (findReadableAlias(series, seriesAliases, language) ?? series);
}

/** Returns the one alias to show beside the name of `performer`, a readable one if possible. */
export function findMainAlias(
  performer: Performer,
  song: DisplayedSong,
  language: string,
): string | undefined {
  return (
    findReadableAlias(performer.name, performer.aliases, language) ??
    listTrueAliases(performer, song)[0]
  );
}
