import type { Queue } from '../../src/queue/queue';
import {
  addEntries,
  clearEntries,
  markEntrySung,
  moveEntry,
  postponeEntry,
  removeEntry,
} from '../../src/queue/queue-operations';
import { revertQueueEdit } from '../../src/queue/revert-queue-edit';
import { buildEntry, buildQueue, listEntryIds } from './build-queue';

type Edit = (queue: Queue) => Queue;

const INITIAL_QUEUE = buildQueue('A1', 'A2', 'A3');

function undoEdit(edit: Edit, laterEdit: Edit = queue => queue): Queue {
  const after = edit(INITIAL_QUEUE);
  return revertQueueEdit({ before: INITIAL_QUEUE, after, current: laterEdit(after) });
}

const addEntry: Edit = queue => addEntries(queue, [buildEntry('A4')]);

it.each<[string, Edit]>([
  ['an addition', addEntry],
  ['a removal', queue => removeEntry(queue, 'A2')],
  ['a move', queue => moveEntry(queue, 'A3', 0)],
  ['a mark', queue => markEntrySung(queue, buildEntry('A1'), 0)],
  ['clearing', clearEntries],
])('reverts %s', (_description, edit) => {
  expect(undoEdit(edit)).toEqual(INITIAL_QUEUE);
});

it('keeps a later addition when it returns a removed entry to its position', () => {
  const queue = undoEdit(current => removeEntry(current, 'A2'), addEntry);

  expect(listEntryIds(queue)).toEqual(['A1', 'A2', 'A3', 'A4']);
});

it('keeps a later move', () => {
  const queue = undoEdit(addEntry, current => moveEntry(current, 'A3', 0));

  expect(listEntryIds(queue)).toEqual(['A3', 'A1', 'A2']);
});

it('keeps a later removal when it reverts an order', () => {
  const queue = undoEdit(
    current => postponeEntry(current, 'A1'),
    current => removeEntry(current, 'A2'),
  );

  expect(listEntryIds(queue)).toEqual(['A1', 'A3']);
});

it('refuses to return entries to a queue that has filled since', () => {
  const fullQueue = buildQueue(...Array.from({ length: 200 }, (_, index) => `B${index}`));

  expect(() => undoEdit(clearEntries, () => fullQueue)).toThrow('exceeds limit=200');
});
