import type { Song } from '../catalog/song';
import { normalizeText } from './normalize';

/** Surrounds each name of a key. No normalized text contains it, so no match spans two names. */
export const NAME_SEPARATOR = '\t';

// The second alternative is a title that its listing cut off inside the parenthesis.
export const PARENTHESIZED_SUFFIX = /[(（](.*[)）]\s*|[^)）]*|.*[(（][^)）]*)$/;
const TEXT_AFTER_LEAD_ARTIST = /[(（,].*$/;

/** Joins the normalized `names`, each also without the part that matches `suffix`. */
function buildKey(names: readonly string[], suffix: RegExp): string {
  const keyNames = new Set<string>();
  names.forEach(name => {
    keyNames.add(normalizeText(name));
    const suffixIndex = name.search(suffix);
    if (suffixIndex > 0) {
      keyNames.add(normalizeText(name.slice(0, suffixIndex)));
    }
  });
  return delimitName(Array.from(keyNames).join(NAME_SEPARATOR));
}

export function delimitName(name: string): string {
  return NAME_SEPARATOR + name + NAME_SEPARATOR;
}

export function buildTitleKey(song: Song): string {
  return buildKey([song.title].concat(song.titleAliases), PARENTHESIZED_SUFFIX);
}

export function buildArtistKey(song: Song): string {
  return buildKey([song.artist].concat(song.artistAliases), TEXT_AFTER_LEAD_ARTIST);
}
