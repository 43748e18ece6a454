// The rules for preselecting a song. They favor precision: the user decides every unclear line.

import { getTextWeight } from '../../search/text-weight';
import { normalizeText } from '../../songs/normalize';
import { getMainTitle } from '../../songs/song';
import type { Comparison } from './compare-song';
import { SAME_SOUND_DIFFERENCE } from './find-name';
import { getScript, MIN_NUMBER_LENGTH } from './song-line';

/** The limit for the sum of the differences of the title and the artist. */
const MAX_CERTAIN_DIFFERENCE = 0.25;
/** A line with more unknown words than this can name a second song. */
const MAX_OTHER_WORD_COUNT = 10;
/** A title alone must be that of a song with this `popularity`, or have the weight below. */
const WELL_KNOWN_POPULARITY = 400;
const DISTINCTIVE_TITLE_WEIGHT = 12;
/** Its song must also be this many times as popular as any other work of that title. */
const TITLE_POPULARITY_FACTOR = 1.5;
/** The same among the works that have both the title and the artist. */
const PAIR_POPULARITY_FACTOR = 1.1;
const SAME_SCORE_DIFFERENCE = 0.05;
const YEAR = /^(?:19[5-9]|20[0-4])\d$/;

/** What in a line identifies its song well enough to preselect it. */
export type Evidence = 'number' | 'titleAndArtist' | 'title';

/** False for a rank or a year. */
export function isMachineNumber(number: string): boolean {
  return number.length >= MIN_NUMBER_LENGTH && !YEAR.test(number);
}

export function hasTitleAndArtist(comparison: Comparison): boolean {
  const { isWholeTitle, titleDifference, artistDifference, otherWordCount } = comparison;
  // Among unknown words, some word sounds like a name by coincidence: Steve Lacy and 아라시.
  return otherWordCount === 0
    ? isWholeTitle && titleDifference + artistDifference <= MAX_CERTAIN_DIFFERENCE
    : hasSameTitle(comparison) && artistDifference === 0;
}

export function hasSameTitle({ isWholeTitle, titleDifference }: Comparison): boolean {
  return isWholeTitle && titleDifference <= SAME_SOUND_DIFFERENCE;
}

/** Returns whether the words beside a number name the song that has that number. */
export function isConfirmedByWords(comparison: Comparison): boolean {
  const { isWholeTitle, titleDifference, artistDifference, otherWordCount } = comparison;
  return (
    isWholeTitle ||
    (artistDifference < Infinity && (titleDifference < Infinity || otherWordCount === 0))
  );
}

function isMorePopular(best: Comparison, alternatives: Comparison[], factor: number): boolean {
  return alternatives.every(
    ({ song }) =>
      song.workId === best.song.workId || best.song.popularity > song.popularity * factor,
  );
}

function isRecognizableTitle({ song, titleText, titleDifference }: Comparison): boolean {
  const isDistinctive = getTextWeight(titleText) >= DISTINCTIVE_TITLE_WEIGHT;
  const isWellKnown = song.popularity >= WELL_KNOWN_POPULARITY;
  // A short English alias of a Korean title, such as `Gift`, is the title of many absent songs.
  const isTranslated =
    getScript(titleText) === 'latin' && getScript(normalizeText(getMainTitle(song))) !== 'latin';
  if (titleDifference > 0) {
    return isWellKnown && getTextWeight(titleText) >= DISTINCTIVE_TITLE_WEIGHT / 2;
  }
  return isTranslated ? isWellKnown && isDistinctive : isWellKnown || isDistinctive;
}

/** Returns what the line's names prove about the first of `comparisons`, which are ordered best first. */
export function findNameEvidence([best, ...others]: readonly Comparison[]): Evidence | undefined {
  if (
    !best?.isNamedVersion ||
    best.otherWordCount > MAX_OTHER_WORD_COUNT ||
    best.otherNumbers.some(isMachineNumber)
  ) {
    return undefined;
  }
  if (hasTitleAndArtist(best)) {
    const alternatives = others.filter(({ score }) => score > best.score - SAME_SCORE_DIFFERENCE);
    return isMorePopular(best, alternatives, PAIR_POPULARITY_FACTOR) ? 'titleAndArtist' : undefined;
  }
  const isCertain =
    hasSameTitle(best) &&
    best.otherWordCount === 0 &&
    isRecognizableTitle(best) &&
    isMorePopular(best, others.filter(hasSameTitle), TITLE_POPULARITY_FACTOR);
  return isCertain ? 'title' : undefined;
}
