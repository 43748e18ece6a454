import {
  getSpanText,
  listNumberWords,
  MIN_NUMBER_LENGTH,
  type Segment,
  type SongLine,
} from './song-line';

const MAX_QUERY_COUNT = 7;
const MAX_OTHER_PAIR_COUNT = 2;

/** Returns the text of each segment of `kind`, without the integers that can be machine numbers. */
function listTexts(line: SongLine, kind: Segment['kind']): string[] {
  return line.segments
    .filter(segment => segment.kind === kind)
    .map(({ words }) =>
      words
        .filter(({ number = '' }) => number.length < MIN_NUMBER_LENGTH)
        .map(word => getSpanText(line, word))
        .join(''),
    )
    .filter(Boolean);
}

/** Returns the texts to search for: those that can be an artist with a title, then each name alone. */
export function listQueries(line: SongLine): string[] {
  const mainTexts = listTexts(line, 'main');
  const bracketedTexts = listTexts(line, 'bracketed');
  const names = mainTexts.length > 1 ? mainTexts : mainTexts.concat(bracketedTexts.slice(0, 1));
  const pairs = names.slice(1).map((name, index) => names[index] + name);
  const queries = [
    pairs.pop() ?? names.join(''),
    // The integer can be the title, as in 다비치 8282.
    listNumberWords(line).length > 0 ? line.text : '',
    ...pairs.slice(0, MAX_OTHER_PAIR_COUNT),
    ...mainTexts.reverse(),
    ...bracketedTexts,
    line.text,
  ];
  return [...new Set(queries)].filter(Boolean).slice(0, MAX_QUERY_COUNT);
}
