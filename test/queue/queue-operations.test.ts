import fc from 'fast-check';

import type { Queue } from '../../src/queue/queue';
import {
  addEntries,
  assignSinger,
  markEntrySung,
  moveEntry,
  postponeEntry,
  shuffleEntries,
} from '../../src/queue/queue-operations';
import { buildEntry, buildQueue, listEntryIds } from './build-queue';

function addIds(queue: Queue, ...entryIds: string[]): Queue {
  return addEntries(queue, entryIds.map(buildEntry));
}

describe('addEntries', () => {
  it.each([
    ['A1 A2 A3', 'A1 A2 A3'],
    ['A1 A2 A3 B1', 'A1 B1 A2 A3'],
    ['A1 A2 A3 B1 B2 C1', 'A1 B1 C1 A2 B2 A3'],
    ['A1 B1 B2 B3 A2', 'A1 B1 B2 A2 B3'],
  ])('orders the additions %s as %s', (addedIds, expectedIds) => {
    const queue = addIds(buildQueue(), ...addedIds.split(' '));

    expect(listEntryIds(queue).join(' ')).toBe(expectedIds);
  });

  it('does not displace an entry that was moved forward', () => {
    const queue = moveEntry(buildQueue('A1', 'B1', 'A2'), 'A2', 1);

    expect(listEntryIds(addIds(queue, 'C1'))).toEqual(['A1', 'A2', 'B1', 'C1']);
  });

  it('keeps the order of the existing entries, whatever it is', () => {
    const singerNames = fc.constantFrom('A', 'B', 'C');
    fc.assert(
      fc.property(fc.array(singerNames), singerNames, (names, newName) => {
        const ids = names.map((name, index) => `${name}${index}`);
        const nextIds = listEntryIds(addIds(buildQueue(...ids), newName));
        expect(nextIds.filter(id => id !== newName)).toEqual(ids);
      }),
      { seed: 1 },
    );
  });

  it('refuses the 201st entry', () => {
    const queue = buildQueue(...Array.from({ length: 200 }, (_, index) => `A${index}`));

    expect(() => addIds(queue, 'B1')).toThrow('entryCount=201 exceeds limit=200');
  });
});

describe('postponeEntry', () => {
  it("moves a sole singer's entry to the end", () => {
    const queue = postponeEntry(buildQueue('A1', 'A2', 'A3'), 'A1');

    expect(listEntryIds(queue)).toEqual(['A2', 'A3', 'A1']);
  });

  it("moves an entry to its singer's next free turn", () => {
    const queue = postponeEntry(buildQueue('B1', 'A1', 'C1', 'A2'), 'B1');

    expect(listEntryIds(queue)).toEqual(['A1', 'C1', 'B1', 'A2']);
  });
});

describe('assignSinger', () => {
  it("moves the entry to its new singer's turn", () => {
    const queue = assignSinger(buildQueue('A1', 'A2', 'A3'), 'A3', 'B');

    expect(listEntryIds(queue)).toEqual(['A1', 'A3', 'A2']);
  });

  it('leaves the first entry first', () => {
    const queue = assignSinger(buildQueue('A1', 'A2'), 'A1', 'B');

    expect(queue.entries[0]).toMatchObject({ id: 'A1', singerName: 'B' });
  });
});

it('keeps the turns in a shuffle', () => {
  let rank = 1;

  const queue = shuffleEntries(buildQueue('A1', 'A2', 'B1', 'B2'), () => (rank /= 2));

  expect(listEntryIds(queue)).toEqual(['B2', 'A2', 'B1', 'A1']);
});

describe('markEntrySung', () => {
  const eveningMs = new Date(2027, 0, 8, 21).getTime();
  const queue = markEntrySung(buildQueue('A1', 'A2'), buildEntry('A1'), eveningMs);

  function listSungIdsAfterMark(sungAt: Date): string[] {
    return markEntrySung(queue, buildEntry('A2'), sungAt.getTime()).sungEntries.map(({ id }) => id);
  }

  it('takes the entry out of the queue', () => {
    expect(listEntryIds(queue)).toEqual(['A2']);
  });

  it('keeps the sung entries until 6 a.m.', () => {
    expect(listSungIdsAfterMark(new Date(2027, 0, 9, 5, 59))).toEqual(['A1', 'A2']);
  });

  it('drops the sung entries of an earlier night', () => {
    expect(listSungIdsAfterMark(new Date(2027, 0, 9, 6))).toEqual(['A2']);
  });
});
