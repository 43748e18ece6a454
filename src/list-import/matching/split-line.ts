import type { Steps } from '../../services/time-slice';
import type { ListEntry } from '../list-entry';
import { extractKeyOffset } from '../reading/key-offset';
import { removeNumbering } from '../reading/numbering';
import { matchLine, type LineMatch, type MatchContext } from './match-line';

/** Each is a separator outside brackets. Only a comma separates as few as two songs. */
const ITEM_SEPARATORS = [
  { pattern: /[,，、](?![^([]{0,80}[)\]])/, minItemCount: 2 },
  { pattern: /[/;|·\t](?![^([]{0,80}[)\]])/, minItemCount: 3 },
];
const ARTIST_SEPARATOR = / [-–—] /;
const MAX_ARTIST_COUNT = 3;

export interface MatchedEntry {
  entry: ListEntry;
  match: LineMatch;
}

function* matchEntry(entry: ListEntry, context: MatchContext): Steps<MatchedEntry> {
  const { keyOffset, remainder } = extractKeyOffset(entry.songText);
  return {
    entry: { ...entry, keyOffset: entry.keyOffset ?? keyOffset },
    match: yield* matchLine(remainder, context),
  };
}

function isOneSong({ evidence, isComplete }: LineMatch): boolean {
  return evidence !== undefined && isComplete;
}

function splitItems(songText: string): string[] {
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

/** Matches each item of `entry`, and joins two that are one song, such as `스물다섯, 스물하나`. */
function* matchItems(entry: ListEntry, context: MatchContext): Steps<MatchedEntry[]> {
  const results: MatchedEntry[] = [];
  for (const text of splitItems(entry.songText)) {
    const previous = results[results.length - 1];
    const result = yield* matchEntry({ ...entry, text, songText: text }, context);
    const joinedText = `${previous?.entry.text}, ${text}`;
    const joined =
      previous && !(previous.match.evidence && result.match.evidence)
        ? yield* matchEntry({ ...entry, text: joinedText, songText: joinedText }, context)
        : undefined;
    if (joined && isOneSong(joined.match)) {
      results[results.length - 1] = joined;
    } else {
      results.push(result);
    }
  }
  return results;
}

/** Matches `entry` as one song, or else as several if most of its items are songs. */
export function* matchEntrySongs(entry: ListEntry, context: MatchContext): Steps<MatchedEntry[]> {
  const whole = yield* matchEntry(entry, context);
  const isSplittable = !isOneSong(whole.match) && !entry.isTableRow;
  const items = isSplittable ? yield* matchItems(entry, context) : [];
  const songCount = items.filter(
    ({ match }) => match.evidence || (match.isComplete && !match.isArtistName),
  ).length;
  return songCount >= Math.max(2, items.length / 2) ? items : [whole];
}
