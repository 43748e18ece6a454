import { HANGUL_CONSONANT } from '../hangul';
import { scanColumn } from '../index/scan';
import type { SearchIndex } from '../index/search-index';
import { createPattern } from '../pattern';
import { NAME_FIELDS, type NameField } from '../song-names';
import { getTextWeight } from '../text-weight';
import { listSameSounds, listSimilarSounds } from './sound';

const MIN_NAME_WEIGHT = 2;
const PROBE_WEIGHT = 4;
const SAME_SOUND_COST = 0.5;
const NAME_LIMIT = { maxRowCount: 800 };
const PROBE_LIMIT = { maxRowCount: 100 };
const MIN_VOTE_FRACTION = 0.3;
const MAX_CANDIDATE_COUNT = 50;

/** A part of the query that stands for `text` in a name. */
export interface Fragment {
  start: number;
  end: number;
  field: NameField;
  text: string;
  cost: number;
}

export type EdgeNames = Record<'leading' | 'trailing', Fragment[]>;

/** Returns the whole names that the part of `query` from `start` to `end` spells or sounds like. */
function findNamesAt(index: SearchIndex, query: string, start: number, end: number): Fragment[] {
  const part = query.slice(start, end);
  if (getTextWeight(part) < MIN_NAME_WEIGHT) {
    return [];
  }
  if (!HANGUL_CONSONANT.test(part)) {
    return (
      listSameSounds(index, part)
        // A name that the query spells must not also take a silent letter of its neighbor.
        .filter(
          ({ name }) =>
            name === part || (getTextWeight(part) >= PROBE_WEIGHT && !query.includes(name)),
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
    .filter(({ entry }) => entry.field !== fragment.field)
    .map(({ entry, cost }) => ({ start, end, field: entry.field, text: entry.name, cost }));
}

/** Returns the whole names with which `query` starts or ends, the longest first. */
export function findEdgeNames(index: SearchIndex, query: string): EdgeNames {
  const leading: Fragment[] = [];
  const trailing: Fragment[] = [];
  for (let length = query.length - 1; length > 0; length--) {
    leading.push(...findNamesAt(index, query, 0, length));
    trailing.push(...findNamesAt(index, query, query.length - length, query.length));
  }
  return { leading, trailing };
}

/** Returns `edgeNames`, and the names that sound like what remains beside the longest of them. */
export function findNameFragments(
  index: SearchIndex,
  query: string,
  { leading, trailing }: EdgeNames,
): Fragment[] {
  const longestNames = [leading, trailing].flatMap(fragments =>
    ['artist', 'title'].flatMap(name => fragments.find(({ field }) => field === name) ?? []),
  );
  return leading.concat(
    trailing,
    longestNames
      .filter(({ start, end }) => getTextWeight(query.slice(start, end)) >= PROBE_WEIGHT)
      .flatMap(fragment => findNamesBeside(index, query, fragment)),
  );
}

export function listNameRows(index: SearchIndex, { field, text }: Fragment): number[] {
  return scanColumn(index.columns[field], createPattern(text), 'whole', NAME_LIMIT).map(
    ({ row }) => row,
  );
}

/** Returns the shortest parts of `query` with `PROBE_WEIGHT`, which overlap by half. */
function listProbes(query: string): string[] {
  const probes = [];
  let start = 0;
  for (let end = 1; end <= query.length; end++) {
    if (getTextWeight(query.slice(start, end)) >= PROBE_WEIGHT) {
      probes.push(query.slice(start, end));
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

  function addVotes(rows: readonly number[], voteCount: number): void {
    new Set(rows).forEach(row => votesByRow.set(row, (votesByRow.get(row) ?? 0) + voteCount));
  }

  names.forEach(name =>
    addVotes(listNameRows(index, name), getTextWeight(query.slice(name.start, name.end))),
  );
  listProbes(query)
    .filter(probe => !HANGUL_CONSONANT.test(probe))
    .map(createPattern)
    .forEach(pattern =>
      NAME_FIELDS.forEach(field => {
        const occurrences = scanColumn(index.columns[field], pattern, 'substring', PROBE_LIMIT);
        addVotes(
          occurrences.map(({ row }) => row),
          PROBE_WEIGHT / 2,
        );
      }),
    );
  const minVoteCount = Math.max(0, ...votesByRow.values()) * MIN_VOTE_FRACTION;
  return Array.from(votesByRow)
    .filter(entry => entry[1] >= minVoteCount)
    .sort((left, right) => right[1] - left[1] || left[0] - right[0])
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(entry => entry[0]);
}
