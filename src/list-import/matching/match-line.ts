import { putBrandFirst } from '../../catalog/catalog';
import {
  findNumberRow,
  getRowSong,
  listOtherVersions,
  type BrandIndex,
} from '../../search/brand-index';
import { MAX_QUERY_LENGTH } from '../../search/find-matches';
import { searchSongs, type BrandSearch } from '../../search/search-songs';
import { listPerformerNames } from '../../search/song-names';
import type { Steps } from '../../services/time-slice';
import { normalizeText } from '../../songs/normalize';
import { buildSongId, type Performer, type Song, type SongLookup } from '../../songs/song';
import type { ListedNumber } from '../list-entry';
import {
  findNameEvidence,
  hasSameTitle,
  hasTitleAndArtist,
  isConfirmedByWords,
  isMachineNumber,
  type Evidence,
} from './certainty';
import { compareSong, type Comparison } from './compare-song';
import { createNameFinder } from './find-name';
import { listQueries } from './queries';
import { getSpanText, listNumberWords, parseSongLine, type SongLine } from './song-line';

const WHOLE_RESULT_COUNT = 6;
const LEADING_RESULT_COUNT = 3;
const MAX_CANDIDATE_COUNT = 8;
/** The score per unit of `popularity`. It decides only among songs that fit about equally well. */
const POPULARITY_SCORE = 0.0003;

export interface MatchContext {
  /** The search of the selected brand. */
  search: BrandSearch;
  catalog: SongLookup;
  brands: readonly string[];
}

export interface LineMatch {
  /** Best first. One that the line gives by its number can be of another brand. */
  candidates: Song[];
  /** What identifies the first candidate. Without it, the user decides. */
  evidence?: Evidence;
  /** The names of the first candidate account for every word of the line. */
  isComplete: boolean;
  isArtistName: boolean;
}

interface NameResults {
  /** Best first. */
  comparisons: Comparison[];
  isArtistName: boolean;
}

type Compare = (song: Song) => Comparison;

function getRank({ score, song }: Comparison): number {
  return score + song.popularity * POPULARITY_SCORE;
}

/** A title that is only similar, by an artist whom the line does not name, is a coincidence. */
function isCandidate(comparison: Comparison): boolean {
  const { isWholeTitle, titleDifference, artistDifference, otherWordCount } = comparison;
  return artistDifference < Infinity
    ? titleDifference < Infinity
    : isWholeTitle && (titleDifference === 0 || otherWordCount === 0);
}

function listVersions(brandIndex: BrandIndex, song: Song | undefined): Song[] {
  const row = song && findNumberRow(brandIndex, song.number);
  return row === undefined ? [] : listOtherVersions(brandIndex, row);
}

/** True for a line such as `윤하 (YOUNHA)`. */
function hasOnlyNamesOf(line: SongLine, performer: Performer): boolean {
  const names = listPerformerNames(performer).map(normalizeText);
  return line.segments.every(segment => names.includes(getSpanText(line, segment)));
}

/** Searches for the parts of `line` until a song has both its title and its artist. */
function* searchNames(line: SongLine, search: BrandSearch, compare: Compare): Steps<NameResults> {
  const isOneName = line.segments.filter(({ kind }) => kind === 'main').length === 1;
  const queries = listQueries(line);
  const candidates = new Set<Comparison>();
  let isArtistName = false;
  let isIdentified = false;

  function runQuery(query: string, skipsFragments: boolean): void {
    const { results, artistCard, isApproximate } = searchSongs(
      { ...search, skipsFragments },
      query,
    );
    if (artistCard && !isApproximate) {
      isArtistName ||= query === line.text || hasOnlyNamesOf(line, artistCard.performer);
    }
    const wholeResults = results.filter(({ isWhole }) => isWhole).slice(0, WHOLE_RESULT_COUNT);
    for (const { row, terms } of wholeResults.concat(results.slice(0, LEADING_RESULT_COUNT))) {
      const comparison = compare(getRowSong(search, row));
      // The search also finds a title that the line gives only in part.
      const isGuess =
        terms.some(({ field }) => field === 'title') &&
        (comparison.artistDifference < Infinity
          ? terms.length > 1
          : isOneName && query === queries[0]);
      if (isGuess || isCandidate(comparison)) {
        candidates.add(comparison);
      }
      isIdentified ||= hasTitleAndArtist(comparison) && hasSameTitle(comparison);
    }
  }

  function sortCandidates(): Comparison[] {
    return [...candidates].sort((first, second) => getRank(second) - getRank(first));
  }

  for (const query of queries) {
    if (!isIdentified) {
      runQuery(query, true);
      yield;
    }
  }
  const [best] = sortCandidates();
  if (queries[0] && !isIdentified && !(best?.otherWordCount === 0 && hasSameTitle(best))) {
    runQuery(queries[0], false);
    yield;
  }
  // The search folds the versions of a work, and the line can name one.
  listVersions(search, sortCandidates()[0]?.song).forEach(song => candidates.add(compare(song)));
  return { comparisons: sortCandidates(), isArtistName };
}

/** Returns the songs that have one of `numbers`, those of the selected brand first. */
function listNumberSongs(numbers: readonly ListedNumber[], context: MatchContext): Song[] {
  const { search, catalog, brands } = context;
  return putBrandFirst(brands, search.brand).flatMap(brand =>
    numbers
      .filter(listed => (listed.brand ?? brand) === brand)
      .flatMap(({ number }) => catalog.findSong(buildSongId(brand, number)) ?? []),
  );
}

/** Returns the song that a number identifies, unless the rest of the line contradicts it. */
function findNumberedSong(
  line: SongLine,
  context: MatchContext,
  compare: Compare,
): Song | undefined {
  const { brandNumbers, segments } = line;
  const songs = listNumberSongs([...brandNumbers, ...listNumberWords(line)], context);
  const song =
    segments.length === 0 ? songs[0] : songs.find(other => isConfirmedByWords(compare(other)));
  const ownNumbers = brandNumbers.filter(({ brand }) => brand === context.search.brand);
  const isContradicted =
    ownNumbers.length > 0 &&
    !ownNumbers.some(({ brand, number }) => buildSongId(brand, number) === song?.id);
  return isContradicted ? undefined : song;
}

/**
 * A line of one integer is a number of the selected brand, unless it is a title too, or its song on
 * another brand is better known.
 */
function isCertainNumber(numberSongs: Song[], names: NameResults, brand: string): boolean {
  const [song, ...otherSongs] = numberSongs;
  return (
    song?.brand === brand &&
    otherSongs.every(other => other.popularity < song.popularity) &&
    !names.comparisons.some(hasSameTitle)
  );
}

/** Finds the songs that `songText`, one line of a list, can mean. See docs/lists.md. */
export function* matchLine(songText: string, context: MatchContext): Steps<LineMatch> {
  const line = parseSongLine(songText.slice(0, MAX_QUERY_LENGTH), context.brands);
  const findName = createNameFinder(line);
  const comparisonsById = new Map<string, Comparison>();

  function compare(song: Song): Comparison {
    const comparison = comparisonsById.get(song.id) ?? compareSong(line, findName, song);
    comparisonsById.set(song.id, comparison);
    return comparison;
  }

  const numberedSong = findNumberedSong(line, context, compare);
  if (numberedSong) {
    const isOwnBrand = numberedSong.brand === context.search.brand;
    return {
      candidates: [numberedSong, ...(isOwnBrand ? listVersions(context.search, numberedSong) : [])],
      evidence: 'number',
      isComplete: compare(numberedSong).otherWordCount === 0,
      isArtistName: false,
    };
  }

  const names = yield* searchNames(line, context.search, compare);
  const [best] = names.comparisons;
  const numberWords = listNumberWords(line).filter(({ number }) => isMachineNumber(number));
  const numberSongs = listNumberSongs([...line.brandNumbers, ...numberWords], context);
  if (numberWords[0]?.start === 0 && numberWords[0].end === line.text.length) {
    const titleSongs = names.comparisons.filter(hasSameTitle).map(({ song }) => song);
    const isCertain = isCertainNumber(numberSongs, names, context.search.brand);
    return {
      candidates: [...titleSongs, ...numberSongs],
      evidence: isCertain ? 'number' : undefined,
      isComplete: true,
      isArtistName: false,
    };
  }

  const evidence = line.brandNumbers.length > 0 ? undefined : findNameEvidence(names.comparisons);
  const nameSongs = names.comparisons.slice(0, MAX_CANDIDATE_COUNT).map(({ song }) => song);
  return {
    candidates: [...new Set([...nameSongs, ...(evidence ? [] : numberSongs)])],
    evidence: evidence === 'title' && names.isArtistName ? undefined : evidence,
    isComplete: best?.isWholeTitle === true && best.otherWordCount === 0,
    isArtistName: names.isArtistName,
  };
}
