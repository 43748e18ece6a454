import { HANGUL_SYLLABLE } from '../../search/hangul';
import { parseBrandName } from '../../search/query/brand-number';
import { composeText, normalizeCodePoint, normalizeText } from '../../songs/normalize';
import type { ListedNumber } from '../list-entry';

const FILE_EXTENSION = /\.(?:mp3|m4a|flac|wav|aac|ogg|wma|mp4|mkv|webm)\s*$/i;
const CHECKBOX = /^[-* ]*\[[ xv]\]/i;
const LAUGHTER = /[ㅋㅎㅠㅜ]{2,}/g;
const BRAND_THEN_NUMBER =
  /([a-z]+|[가-힣]+)( ?노래방)?( ?번호| no)?[ .:#)\]-]{0,3}(\d{1,9})(?:번|(?![\da-z가-힣]))/gi;
const NUMBER_THEN_BRAND = /(\d{1,9})번? ?[([]?([a-z]+|[가-힣]+)[)\]]?/gi;

/** `FT` in capitals is excluded, because it starts the name FT Island. */
const GUEST_MARKER = '(?:[Ff]eat|FEAT|[Ff]t|[Pp]rod|PROD)(?:uring|uced)?[. ]';
const GUEST_NOTE = new RegExp(`^${GUEST_MARKER}`);

const OPENING_BRACKETS = '([{<【〈《';
const CLOSING_BRACKETS = ')]}>】〉》';
/** A hyphen, an apostrophe or a colon inside a word, as in `T-ara`, `Don't` and `ZE:A`, is no delimiter. */
const DELIMITER = new RegExp(
  `(${[
    '[()[\\]{}<>【】〈〉《》]',
    '[\\t|_;~=·•–—―→←※"“”‘「」『』]',
    "(?:^| )[-'/]|[-'’:/](?= |$)| ㅡ |  | (?=#)",
    '(?<=[^ -~])[-:/]|[-:/](?=[^ -~])',
    ` (?=${GUEST_MARKER})`,
  ].join('|')})`,
);

/** A segment that is about the recording or the singing, and not a name of the song. */
const NOTE = new RegExp(
  [
    '^(?:[\\d .:,/-]+[년번위]?|mr|inst\\.?|live(?: (?:at|in|from) .*)?|topic|mv|mono|stereo|가사|(?:원|[남여]자?)키)$',
    'remaster|리마스터|^official ',
  ].join('|'),
  'i',
);
/** A note only where it cannot be the title: in brackets, or after the artist and the title. */
const TRAILING_NOTE =
  /^(?:with|duet|from|song by|vocal|narr)\b|\b(?:ver|version|remix|mix|edit|ost|live|audio|video|lyrics?|karaoke|explicit)\b|^(?:드라마|영화|웹툰|애니|뮤지컬)|(?:노래방|라이브|가사|버전)(?![가-힣])/i;
/** A number with fewer digits than this belongs to a title, or to the list's numbering. */
export const MIN_NUMBER_LENGTH = 3;
const LATIN_ONLY = /^[\da-z]*$/;
const NUMBER_WORD = /^(?:no)?(\d{1,9})번?$/;

/** A range of `SongLine.text`. */
export interface Span {
  start: number;
  end: number;
}

export interface Word extends Span {
  /** Set if the word is an integer. */
  number?: string;
}

/** The text between two separators or brackets. */
export interface Segment extends Span {
  kind: 'main' | 'bracketed' | 'note';
  words: Word[];
}

export interface SongLine {
  /** The normalized words, joined without spaces. */
  text: string;
  segments: Segment[];
  /** The offsets in `text` at which a word starts or ends. */
  wordBoundaries: Set<number>;
  /** The numbers that the line gives with a brand. They are not in `text`. */
  brandNumbers: Required<ListedNumber>[];
}

function extractBrandNumbers(
  text: string,
  brands: readonly string[],
): { brandNumbers: Required<ListedNumber>[]; remainder: string } {
  const brandNumbers: Required<ListedNumber>[] = [];

  function extractNumber(match: string, brandName: string, digits: string): string {
    const brand = parseBrandName(normalizeText(brandName), brands);
    if (brand === undefined) {
      return match;
    }
    brandNumbers.push({ brand, number: String(Number(digits)) });
    // The brackets stay, so that they still pair up.
    return `\t${match.replace(/[^()[\]]/g, '')}`;
  }

  const remainder = text
    .replace(BRAND_THEN_NUMBER, (match, name, _venue, _label, digits) =>
      extractNumber(match, name, digits),
    )
    .replace(NUMBER_THEN_BRAND, (match, digits, name) => extractNumber(match, name, digits));
  return { brandNumbers, remainder };
}

function listWords(text: string): string[] {
  return Array.from(text, character => normalizeCodePoint(character.codePointAt(0) ?? 0) || ' ')
    .join('')
    .split(' ')
    .filter(Boolean);
}

function getSegmentKind(
  text: string,
  isBracketed: boolean,
  earlierSegments: Segment[],
): Segment['kind'] {
  const isTrailing =
    isBracketed || earlierSegments.filter(({ kind }) => kind === 'main').length >= 2;
  if (GUEST_NOTE.test(text) || NOTE.test(text) || (isTrailing && TRAILING_NOTE.test(text))) {
    return 'note';
  }
  return isBracketed ? 'bracketed' : 'main';
}

/** Splits `songText` into segments and words, without deciding which of them is the title. */
export function parseSongLine(songText: string, brands: readonly string[]): SongLine {
  const { brandNumbers, remainder } = extractBrandNumbers(
    composeText(songText).replace(FILE_EXTENSION, '').replace(CHECKBOX, '').replace(LAUGHTER, ' '),
    brands,
  );
  const line: SongLine = { text: '', segments: [], wordBoundaries: new Set([0]), brandNumbers };
  // Once a bracket has a note, the rest of that bracket is a note too.
  const openBrackets: { hasNote: boolean }[] = [];

  function addSegment(part: string): void {
    const start = line.text.length;
    const words = listWords(part).map(word => {
      const digits = NUMBER_WORD.exec(word)?.[1];
      line.text += word;
      const end = line.text.length;
      line.wordBoundaries.add(end);
      return { start: end - word.length, end, number: digits && String(Number(digits)) };
    });
    if (words.length > 0) {
      const bracket = openBrackets[openBrackets.length - 1];
      const kind = openBrackets.some(({ hasNote }) => hasNote)
        ? 'note'
        : getSegmentKind(part.trim(), bracket !== undefined, line.segments);
      if (bracket) {
        bracket.hasNote = kind === 'note';
      }
      line.segments.push({ start, end: line.text.length, kind, words });
    }
  }

  for (const part of remainder.split(DELIMITER).filter(Boolean)) {
    if (OPENING_BRACKETS.includes(part)) {
      openBrackets.push({ hasNote: false });
    } else if (CLOSING_BRACKETS.includes(part)) {
      openBrackets.pop();
    } else {
      addSegment(part);
    }
  }
  return line;
}

export function getSpanText(line: SongLine, { start, end }: Span): string {
  return line.text.slice(start, end);
}

/** Returns the words that are integers. */
export function listNumberWords(line: SongLine): (Span & { number: string })[] {
  return line.segments
    .flatMap(segment => segment.words)
    .flatMap(({ start, end, number }) => (number === undefined ? [] : { start, end, number }));
}

/** Returns the script of the normalized `text`. Any Hangul makes it Korean. */
export function getScript(text: string): 'hangul' | 'latin' | 'other' {
  if (HANGUL_SYLLABLE.test(text)) {
    return 'hangul';
  }
  return LATIN_ONLY.test(text) ? 'latin' : 'other';
}
