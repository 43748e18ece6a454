import type { History } from '../../history/history';
import { listEntriesSince } from '../../history/summarize-history';
import type { SungEntry } from '../../queue/queue';
import { listNightEntries } from '../../queue/queue-operations';

/** Joins the other singers' entries of `night` with the user's own, which only `history` stores. */
export function listSungTonight(
  sungEntries: SungEntry[],
  history: History,
  night: string,
): SungEntry[] {
  const ownEntries = listEntriesSince(history, night)
    .filter(({ performance }) => performance.night === night)
    .map(({ record: { id, song }, performance: { sungAt } }) => ({
      id: `${id}/${sungAt}`,
      song,
      sungAt,
    }));
  return [...listNightEntries(sungEntries, night), ...ownEntries].sort(
    (first, second) => second.sungAt - first.sungAt,
  );
}
