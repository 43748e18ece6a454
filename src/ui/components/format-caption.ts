import type { TFunction } from 'i18next';

import { getReadableArtist } from '../../songs/readable-names';
import { formatArtist, type DisplayedSong } from '../../songs/song-display';

/** Joins the parts that are present, as in `아이유 · Key −2`. Returns undefined if none is. */
export function joinCaption(...parts: (string | false | undefined)[]): string | undefined {
  return parts.filter(Boolean).join(' · ') || undefined;
}

/** Returns the performers of `song`, or "Unknown artist" if it credits none. */
export function formatCredit(t: TFunction, song: DisplayedSong): string {
  return formatArtist(song) || t('catalog.unknownArtist');
}

/** Returns `formatCredit` in a script that a reader of `language` knows, where the catalog has it. */
export function formatReadableCredit(t: TFunction, song: DisplayedSong, language: string): string {
  return getReadableArtist(song, language) || t('catalog.unknownArtist');
}
