import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { settle } from './settle';

const NOW = 5;

const writesUpTo = (latest) =>
  fc.array(
    fc.record({
      table: fc.constantFrom('LoggedSet', 'Video'),
      rowId: fc.constantFrom('a', 'b'),
      updatedAt: fc.integer({ min: 1, max: latest }),
      payload: fc.constantFrom(null, '{"n":1}', '{"n":2}'),
    }),
    { maxLength: 12 },
  );

function applyAll(batches) {
  const rows = {};
  const clamps = new Map();
  batches.forEach((batch, turn) => {
    const { stored, clamped } = settle(batch, Object.values(rows), clamps, NOW + turn);
    for (const row of stored) rows[row.table + row.rowId] = row;
    for (const [key, stamp] of clamped) clamps.set(key, stamp);
  });
  return rows;
}

const singly = (writes) => writes.map((write) => [write]);

describe('settling writes', () => {
  it('ends the same whatever the order and batching, ties included', () => {
    const property = fc.property(writesUpTo(NOW), (writes) => {
      expect(applyAll(singly(writes))).toEqual(applyAll([writes]));
      expect(applyAll(singly(writes.toReversed()))).toEqual(applyAll([writes]));
    });
    fc.assert(property, { seed: 1 });
  });

  it('is not changed by replays, also of writes from the future', () => {
    const property = fc.property(writesUpTo(40), (writes) => {
      const replayed = singly([...writes, ...writes.toReversed()]);
      expect(applyAll(replayed)).toEqual(applyAll(singly(writes)));
    });
    fc.assert(property, { seed: 2 });
  });
});
