import { POSSESSIVE_PARTICLE } from '../../search/hangul';
import { listNames, listPerformerNames } from '../../search/song-names';
import { normalizeText } from '../../songs/normalize';
import { getMainTitle, type Song } from '../../songs/song';
import type { NameFinder, Occurrence } from './find-name';
import {
  getScript,
  getSpanText,
  MIN_NUMBER_LENGTH,
  type Segment,
  type SongLine,
  type Span,
  type Word,
} from './song-line';

/** A word that joins or labels names, or that says how the song is sung. */
const FILLER =
  /^(?:by|x|and|with|의|제목|곡명|가수|노래방?|가사|(?:원|[남여]자?)키|title|artist|official|mv|lyrics?|ost|ver|version)$/;
/** `Part 2` after a title makes it another song. */
const SEQUEL = /^(?:part|pt|vol|파트)(?:\d+|i+|two)$|^i{2,3}$/;
const VERSION_WORD = /\bver(?:sion)?\b/i;
const MAX_TITLE_OCCURRENCE_COUNT = 4;

const WHOLE_TITLE_SCORE = 4;
const ARTIST_SCORE = 3;

/** Which parts of a line are names of one song. */
export interface Comparison {
  song: Song;
  /** The line's spelling of the title. */
  titleText: string;
  /** The `difference` of the title's occurrence, or `Infinity` if the line lacks the title. */
  titleDifference: number;
  /** The title fills its segment, so it is not just some words of another title. */
  isWholeTitle: boolean;
  /** Like `titleDifference`, for a lead performer, or for the series if the line names nothing else. */
  artistDifference: number;
  /** The song is an original, or the line names its version. */
  isNamedVersion: boolean;
  /** The words outside notes that are none of the song's names. */
  otherWordCount: number;
  /** The integers that are in none of the song's names. */
  otherNumbers: string[];
  /** Higher for a song that accounts for more of the line, more exactly. */
  score: number;
}

type SongOccurrences = Record<
  'titles' | 'subtitles' | 'leads' | 'guests' | 'series' | 'versions',
  Occurrence[]
>;

function isOverlapping(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** The length of an occurrence, less twice the characters that differ. */
function getMatchedLength({ start, end, difference }: Occurrence): number {
  return (end - start) * (1 - 2 * difference);
}

function findSongOccurrences(line: SongLine, song: Song, findName: NameFinder): SongOccurrences {
  const isForeignTitle = getScript(getMainTitle(song)) !== 'hangul';

  function findNames(names: string[], isForeign = false): Occurrence[] {
    return [...new Set(names.map(normalizeText))]
      .flatMap(name => findName(name, isForeign && getScript(name) === 'hangul'))
      .sort((first, second) => getMatchedLength(second) - getMatchedLength(first));
  }

  const leads = song.performers.filter(({ isGuest }) => !isGuest);
  const guests = song.performers.filter(({ isGuest }) => isGuest);
  const leadOccurrences = findNames([song.artist, ...leads.flatMap(listPerformerNames)]);
  const isGuestOfLine = (span: Span): boolean =>
    line.segments.some(
      segment => segment.kind === 'note' && segment.start > 0 && isOverlapping(segment, span),
    );
  const { versionLabel } = song;
  // A Hangul title needs no reading, so these are of its other names, such as `바이브` for `(VIBE)`.
  const subtitleReadings = isForeignTitle ? [] : (song.titleReadings ?? []);
  return {
    titles: findNames([song.title, ...listNames(song, 'title')], isForeignTitle),
    subtitles: findNames(song.subtitle ? [song.subtitle, ...subtitleReadings] : []),
    leads: leadOccurrences.filter(lead => !isGuestOfLine(lead)),
    guests: findNames(guests.flatMap(listPerformerNames)).concat(
      leadOccurrences.filter(isGuestOfLine),
    ),
    series: findNames(listNames(song, 'series')),
    versions: findNames(versionLabel ? [versionLabel, versionLabel.replace(VERSION_WORD, '')] : []),
  };
}

/** The parts of a line that the names of one song account for. */
interface Coverage {
  /** Covers each of `occurrences` that is still free, and returns their least `difference`. */
  addOccurrences(occurrences: readonly Occurrence[]): number;
  getUncoveredText(span: Span): string;
}

function createCoverage(line: SongLine, title: Span | undefined): Coverage {
  const spans = title ? [title] : [];

  /** A name ends with its word, before the particle of 아이유의, or at the title, as in 김건모핑계. */
  function isBoundary(offset: number): boolean {
    return (
      line.wordBoundaries.has(offset) ||
      (line.text[offset] === POSSESSIVE_PARTICLE && line.wordBoundaries.has(offset + 1)) ||
      offset === title?.start ||
      offset === title?.end
    );
  }

  return {
    addOccurrences(occurrences) {
      let minDifference = Infinity;
      for (const occurrence of occurrences) {
        const isFree = !spans.some(span => isOverlapping(span, occurrence));
        if (isFree && isBoundary(occurrence.start) && isBoundary(occurrence.end)) {
          spans.push(occurrence);
          minDifference = Math.min(minDifference, occurrence.difference);
        }
      }
      return minDifference;
    },
    getUncoveredText({ start, end }) {
      let text = '';
      for (let offset = start; offset < end; offset++) {
        const isCovered = spans.some(span => offset >= span.start && offset < span.end);
        text += isCovered ? '' : line.text[offset];
      }
      return text;
    },
  };
}

/** True for an integer that can be a machine number, a year or a rank, unlike the 2 of `소주 한잔 2`. */
function isDetachedNumber(word: Word, segment: Segment): boolean {
  return (
    word.number !== undefined &&
    (word.start === 0 || segment.kind === 'note' || word.number.length >= MIN_NUMBER_LENGTH)
  );
}

/** The words of a line that are none of a song's names. */
interface Remainder {
  words: { word: Word; segment: Segment }[];
  numbers: string[];
}

function findRemainder(line: SongLine, coverage: Coverage): Remainder {
  const remainder: Remainder = { words: [], numbers: [] };
  for (const segment of line.segments) {
    for (const word of segment.words) {
      const text = coverage.getUncoveredText(word);
      if (text === getSpanText(line, word) && isDetachedNumber(word, segment)) {
        remainder.numbers.push(word.number ?? '');
      } else if (text !== '' && !FILLER.test(text)) {
        remainder.words.push({ word, segment });
      }
    }
  }
  return remainder;
}

/** Returns whether the words of `remainder` leave no doubt that `title` is the line's whole title. */
function isCompleteTitle(
  line: SongLine,
  title: Span,
  isSecondaryName: boolean,
  remainder: Remainder,
): boolean {
  const titleScript = getScript(getSpanText(line, title));
  const titleKind = line.segments.find(segment => isOverlapping(segment, title))?.kind;
  return remainder.words.every(({ word, segment }) => {
    // A word in another script is a translation, as in `열애중 Love, ing` or `Hangover (너도 아는)`.
    const isTranslation =
      !word.number &&
      !isOverlapping(word, title) &&
      getScript(getSpanText(line, word)) !== titleScript;
    if (isOverlapping(segment, title)) {
      return isTranslation && titleKind !== 'note';
    }
    if (SEQUEL.test(getSpanText(line, segment))) {
      return false;
    }
    const isTitleProper = titleKind === 'main' || (titleKind === 'bracketed' && isTranslation);
    return segment.kind !== 'main' || (isTitleProper && !isSecondaryName);
  });
}

function compareWithTitle(
  line: SongLine,
  song: Song,
  occurrences: SongOccurrences,
  title: Occurrence | undefined,
): Comparison {
  const coverage = createCoverage(line, title);
  const leadDifference = coverage.addOccurrences(occurrences.leads);
  const guestDifference = coverage.addOccurrences(occurrences.guests);
  const seriesDifference = coverage.addOccurrences(occurrences.series);
  // The title as listed can include the version, as in `소주한잔 MR`.
  const isNamedVersion =
    song.versionLabel === undefined ||
    coverage.addOccurrences(occurrences.versions) < Infinity ||
    occurrences.versions.some(({ start, end }) => title && start > title.start && end <= title.end);
  coverage.addOccurrences(occurrences.titles);

  const remainder = findRemainder(line, coverage);
  const otherWordCount = remainder.words.filter(({ segment }) => segment.kind !== 'note').length;
  const titleText = title ? getSpanText(line, title) : '';
  // The line can mean an artist by it, as with the song `Mad Clown` or the subtitle `(츄)`.
  const isSecondaryName = [...occurrences.leads, ...occurrences.subtitles].some(
    ({ start, end }) => start === title?.start && end === title.end,
  );
  const isWholeTitle =
    title !== undefined && isCompleteTitle(line, title, isSecondaryName, remainder);
  const artistDifference =
    otherWordCount === 0 ? Math.min(leadDifference, seriesDifference) : leadDifference;
  const titleScore = title
    ? (isWholeTitle ? WHOLE_TITLE_SCORE : 1) * (1 - 2 * title.difference)
    : 0;
  const artistScore =
    artistDifference < Infinity
      ? ARTIST_SCORE * (1 - artistDifference)
      : Number(Math.min(guestDifference, seriesDifference) < Infinity);
  const uncoveredText = coverage.getUncoveredText({ start: 0, end: line.text.length });
  const uncoveredFraction = uncoveredText.length / Math.max(line.text.length, 1);
  return {
    song,
    titleDifference: title?.difference ?? Infinity,
    artistDifference,
    isNamedVersion,
    titleText,
    isWholeTitle,
    otherWordCount,
    otherNumbers: remainder.numbers,
    score: titleScore + artistScore + Number(isNamedVersion) - uncoveredFraction,
  };
}

/** Compares `song` with `line`, taking as the title whichever occurrence explains the line best. */
export function compareSong(line: SongLine, findName: NameFinder, song: Song): Comparison {
  const occurrences = findSongOccurrences(line, song, findName);
  const titles = occurrences.titles.slice(0, MAX_TITLE_OCCURRENCE_COUNT);
  return (titles.length > 0 ? titles : [undefined])
    .map(title => compareWithTitle(line, song, occurrences, title))
    .reduce((best, comparison) => (comparison.score > best.score ? comparison : best));
}
