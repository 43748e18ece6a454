import { scanColumn, type ScanLimit } from '../index/scan';
import type { SearchIndex } from '../index/search-index';
import { createPattern } from '../pattern';
import { NAME_FIELDS, type NameField } from '../song-names';
import { listSameSounds, listSimilarSounds } from './sound';

const CONSONANT = /[ㄱ-ㅎ]/;
const LAST_ASCII_CODE = 0x7f;
const MIN_NAME_WEIGHT = 2;
const PROBE_WEIGHT = 4;
const SAME_SOUND_COST = 0.5;
const NAME_LIMIT = { maxRowCount: 800 };
const PROBE_LIMIT = { maxRowCount: 100 };
const MAX_CANDIDATE_COUNT = 120;

/** A part of the query that stands for `text` in a name. */
export interface Fragment {
  start: number;
  end: number;
  field: NameField;
  text: string;
  cost: number;
}

/** A syllable or an ideograph says about as much as two Latin letters. */
export function getWeight(text: string): number {
  let weight = text.length;
  for (let index = 0; index < text.length; index++) {
    weight += text.charCodeAt(index) > LAST_ASCII_CODE ? 1 : 0;
  }
  return weight;
}

/** Returns the whole names that the part of `query` from `start` to `end` spells or sounds like. */
function findNamesAt(index: SearchIndex, query: string, start: number, end: number): Fragment[] {
  const part = query.slice(start, end);
  if (getWeight(part) < MIN_NAME_WEIGHT) {
    return [];
  }
  if (!CONSONANT.test(part)) {
    return (
      listSameSounds(index, part)
        // A name that the query spells must not also take a silent letter of its neighbor.
        .filter(
          ({ name }) => name === part || (getWeight(part) >= PROBE_WEIGHT && !query.includes(name)),
        )
        .map(({ field, name }) => ({
          start,
          end,
          field,
          text: name,
          cost: name === part ? 0 : SAME_SOUND_COST,
        }))
    );
  }
  return part.length < 2
    ? []
    : (['title', 'artist'] as const).map(field => ({ start, end, field, text: part, cost: 0 }));
}

/** Returns the names that sound similar to what remains of `query` beside `fragment`. */
function findNamesBeside(index: SearchIndex, query: string, fragment: Fragment): Fragment[] {
  const [start, end] = fragment.start === 0 ? [fragment.end, query.length] : [0, fragment.start];
  return listSimilarSounds(index, query.slice(start, end))
    .filter(({ field }) => field !== fragment.field)
    .map(({ field, name, cost }) => ({ start, end, field, text: name, cost }));
}

/** Returns the whole names with which `query` starts or ends. */
export function findNameFragments(index: SearchIndex, query: string): Fragment[] {
  let leading: Fragment[] = [];
  let trailing: Fragment[] = [];
  for (let length = query.length - 1; length > 0; length--) {
    leading = leading.concat(findNamesAt(index, query, 0, length));
    trailing = trailing.concat(findNamesAt(index, query, query.length - length, query.length));
  }
  const longestNames = [leading, trailing].flatMap(fragments =>
    ['artist', 'title'].flatMap(name => fragments.find(({ field }) => field === name) ?? []),
  );
  return leading.concat(
    trailing,
    longestNames.flatMap(fragment => findNamesBeside(index, query, fragment)),
  );
}

/** Returns the shortest parts of `query` with `PROBE_WEIGHT`, which overlap by half. */
function listProbes(query: string): { start: number; end: number }[] {
  const probes = [];
  let start = 0;
  for (let end = 1; end <= query.length; end++) {
    if (getWeight(query.slice(start, end)) >= PROBE_WEIGHT) {
      probes.push({ start, end });
      start += Math.ceil((end - start) / 2);
    }
  }
  return probes;
}

/** Returns the rows that contain the most of `query`, judged by `names` and by short probes of it. */
export function findCandidateRows(
  index: SearchIndex,
  query: string,
  names: readonly Fragment[],
): number[] {
  const votesByRow = new Map<number, number>();

  function addVotes(field: NameField, text: string, voteCount: number, limit: ScanLimit): void {
    const anchor = limit === NAME_LIMIT ? 'whole' : 'substring';
    let previousRow = -1;
    scanColumn(index.columns[field], createPattern(text), anchor, limit).forEach(({ row }) => {
      if (row !== previousRow) {
        votesByRow.set(row, (votesByRow.get(row) ?? 0) + voteCount);
      }
      previousRow = row;
    });
  }

  names.forEach(({ field, text, start, end }) =>
    addVotes(field, text, getWeight(query.slice(start, end)), NAME_LIMIT),
  );
  listProbes(query)
    .map(({ start, end }) => query.slice(start, end))
    .filter(probe => !CONSONANT.test(probe))
    .forEach(probe => NAME_FIELDS.forEach(field => addVotes(field, probe, 2, PROBE_LIMIT)));
  return Array.from(votesByRow)
    .sort((left, right) => right[1] - left[1] || left[0] - right[0])
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(entry => entry[0]);
}
