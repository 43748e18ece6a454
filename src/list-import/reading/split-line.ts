import { removeNumbering } from './numbering';

/** Each is a separator outside brackets. Those that also separate a title from its artist need 3 items. */
const ITEM_SEPARATORS = [
  // The space before the `2.` of `1. 밤편지 2. 고해`.
  { pattern: / (?=\d{1,3}[.)] ?[^\d\s])(?![^([]{0,80}\])/, minItemCount: 3 },
  { pattern: /[,，、](?![^([]{0,80}[)\]])/, minItemCount: 2 },
  { pattern: /[/;|·\t](?![^([]{0,80}[)\]])/, minItemCount: 3 },
];
const COMMA = /[,，、]/;
/** `버즈 - 가시, 겁쟁이` or `버즈: 가시, 겁쟁이`. */
const ARTIST_THEN_TITLES = /^([^,，、]{1,60}?)(?: [-–—] |:)(.+)$/;
/** `버즈 (가시, 겁쟁이)`. */
const ARTIST_THEN_BRACKET = /^([^,，、(]{1,60})\(([^()]+)\)$/;
/** `가시, 겁쟁이 - 버즈`. */
const TITLES_THEN_ARTIST = /^(.+) [-–—] ([^,，、]{1,60})$/;
const ARTIST_SEPARATOR = / [-–—] /;
const MAX_ARTIST_COUNT = 3;

/** Returns the parts of `songText` that can be separate songs, or none. */
export function splitItems(songText: string): string[] {
  for (const { pattern, minItemCount } of ITEM_SEPARATORS) {
    const items = songText.split(pattern).filter(item => item.trim() !== '');
    // In `로이킴, 정준영 - 먼지가 되어` the comma is part of the credit.
    const isCredit =
      items.length <= MAX_ARTIST_COUNT &&
      items.filter(item => ARTIST_SEPARATOR.test(item)).length === 1;
    if (items.length >= minItemCount && !isCredit) {
      return removeNumbering(items);
    }
  }
  return [];
}

/** Reads `songText` as one artist with several titles. It can also be a title with several artists. */
export function splitTitles(songText: string): { artist: string; titles: string[] } | undefined {
  const leading = ARTIST_THEN_TITLES.exec(songText) ?? ARTIST_THEN_BRACKET.exec(songText);
  const trailing = TITLES_THEN_ARTIST.exec(songText);
  const [artist, titlesText = ''] = leading
    ? [leading[1], leading[2]]
    : [trailing?.[2], trailing?.[1]];
  const titles = titlesText.split(COMMA).flatMap(title => title.trim() || []);
  return artist && titles.length > 1 && !ARTIST_SEPARATOR.test(titlesText)
    ? { artist, titles }
    : undefined;
}
