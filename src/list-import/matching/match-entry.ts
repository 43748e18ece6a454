import type { Steps } from '../../services/time-slice';
import type { ListEntry } from '../list-entry';
import { extractKeyOffset } from '../reading/key-offset';
import { findNamedBrand } from '../reading/named-brand';
import { splitItems, splitTitles } from '../reading/split-line';
import { matchLine, type LineMatch, type MatchContext } from './match-line';

const BARE_NUMBER = /^\s*\d{3,9}번?\s*$/;

export interface MatchedEntry {
  entry: ListEntry;
  match: LineMatch;
  /** The line is the artist of a title on another line. */
  isLinkedArtist?: boolean;
}

function* matchEntry(entry: ListEntry, context: MatchContext): Steps<MatchedEntry> {
  const { keyOffset, remainder } = extractKeyOffset(entry.songText);
  const isBrandKnown = entry.brand !== undefined && BARE_NUMBER.test(remainder);
  return {
    entry: { ...entry, keyOffset: entry.keyOffset ?? keyOffset },
    match: yield* matchLine(
      isBrandKnown ? `${entry.brand} ${remainder.trim()}` : remainder,
      context,
    ),
  };
}

function isOneSong({ evidence, isComplete }: LineMatch): boolean {
  return evidence !== undefined && isComplete;
}

function isSongItem({ evidence, isComplete, isArtistName }: LineMatch): boolean {
  return evidence !== undefined || (isComplete && !isArtistName);
}

/** Matches each of `texts`, and joins two that are one song, such as `스물다섯, 스물하나`. */
function* matchItems(
  texts: readonly string[],
  createEntry: (text: string) => ListEntry,
  context: MatchContext,
): Steps<MatchedEntry[]> {
  const results: MatchedEntry[] = [];
  for (const text of texts) {
    const previous = results[results.length - 1];
    const result = yield* matchEntry(createEntry(text), context);
    const joined =
      previous && !(previous.match.evidence && result.match.evidence)
        ? yield* matchEntry(createEntry(`${previous.entry.text}, ${text}`), context)
        : undefined;
    if (joined && isOneSong(joined.match)) {
      results[results.length - 1] = joined;
    } else {
      results.push(result);
    }
  }
  return results;
}

/** Returns `items` if two or more, and at least half, of them are songs. */
function acceptItems(
  items: MatchedEntry[],
  isSong: (match: LineMatch) => boolean,
): MatchedEntry[] | undefined {
  const songCount = items.filter(({ match }) => isSong(match)).length;
  return songCount >= Math.max(2, items.length / 2) ? items : undefined;
}

function* matchTitlesOfArtist(
  entry: ListEntry,
  context: MatchContext,
): Steps<MatchedEntry[] | undefined> {
  const { artist, titles = [] } = splitTitles(entry.songText) ?? {};
  const items = yield* matchItems(
    titles,
    text => ({ ...entry, text, songText: `${artist}\t${text}` }),
    context,
  );
  return acceptItems(items, ({ evidence }) => evidence === 'titleAndArtist');
}

function* matchSeparateSongs(
  entry: ListEntry,
  context: MatchContext,
): Steps<MatchedEntry[] | undefined> {
  const brand = findNamedBrand(entry.songText, context.brands) ?? entry.brand;
  const items = yield* matchItems(
    splitItems(entry.songText),
    text => ({ ...entry, text, songText: text, brand }),
    context,
  );
  return acceptItems(items, isSongItem);
}

/** In `민수: 가시, 고해` the name can be a friend or an absent artist, so no title is preselected. */
function* matchTitlesOfUnknownName(
  entry: ListEntry,
  context: MatchContext,
): Steps<MatchedEntry[] | undefined> {
  const items = yield* matchItems(
    splitTitles(entry.songText)?.titles ?? [],
    text => ({ ...entry, text, songText: text }),
    context,
  );
  return acceptItems(items, isSongItem)?.map(item => ({
    ...item,
    match: { ...item.match, evidence: undefined },
  }));
}

/** Matches `entry` as one song, or else as several if most of its items are songs. */
export function* matchEntrySongs(entry: ListEntry, context: MatchContext): Steps<MatchedEntry[]> {
  const whole = yield* matchEntry(entry, context);
  if (isOneSong(whole.match) || entry.isTableRow) {
    return [whole];
  }
  return (
    (yield* matchTitlesOfArtist(entry, context)) ??
    (yield* matchSeparateSongs(entry, context)) ??
    (yield* matchTitlesOfUnknownName(entry, context)) ?? [whole]
  );
}
