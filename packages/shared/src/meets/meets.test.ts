import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  ENTRY_SORTS,
  attemptsOf,
  bestOf,
  dots,
  filterMeets,
  isContested,
  mergePerformances,
  rankEntries,
  varyingTraits,
  weightClassesOf,
  wilks,
  type Meet,
  type MeetEntry,
} from '.';

const entry = (fields: Partial<MeetEntry> = {}): MeetEntry => ({
  ...{ id: 'e', meetId: 'm', lifterName: 'Sample lifter 1', sex: 'M', event: 'SBD' },
  ...{ equipment: 'Raw', division: 'Open', weightClass: '93', bodyweight: 92, place: '1' },
  ...{ squat1: null, squat2: null, squat3: null, squatBest: null },
  ...{ bench1: null, bench2: null, bench3: null, benchBest: null },
  ...{ deadlift1: null, deadlift2: null, deadlift3: null, deadliftBest: null },
  ...{ total: 600, dots: null, wilks: null },
  ...fields,
});

describe('scores', () => {
  test.each([
    ['M', 100, 700, 430.86, 426.01],
    ['F', 60, 400, 443.42, 445.95],
  ] as const)('%s at %d kg with %d kg', (sex, bodyweight, total, dotsScore, wilksScore) => {
    expect(dots({ sex, bodyweight, total })).toBe(dotsScore);
    expect(wilks({ sex, bodyweight, total })).toBe(wilksScore);
  });

  test('Mx scores as men do', () => {
    expect(dots({ sex: 'Mx', bodyweight: 100, total: 700 })).toBe(430.86);
  });

  test('bodyweights past the fitted range score as its edge', () => {
    const at = (bodyweight: number) => ({ sex: 'M' as const, bodyweight, total: 900 });
    expect(dots(at(260))).toBe(dots(at(210)));
    expect(wilks(at(260))).toBe(wilks(at(201.9)));
    expect(wilks(at(25))).toBe(wilks(at(40)));
  });

  test('no bodyweight or no total gives no score, not zero', () => {
    expect(dots({ sex: 'F', bodyweight: null, total: 400 })).toBeNull();
    expect(wilks({ sex: 'F', bodyweight: 60, total: null })).toBeNull();
  });
});

describe('attempts', () => {
  test('an empty attempt is not a miss', () => {
    expect(attemptsOf(entry({ squat1: 200, squat2: -210 }), 'squat')).toEqual([
      { outcome: 'good', weight: 200 },
      { outcome: 'missed', weight: 210 },
      { outcome: 'notTaken' },
    ]);
  });

  test('the best is the published one, else the best good attempt, and never a miss', () => {
    expect(bestOf(entry({ benchBest: 140 }), 'bench')).toBe(140);
    expect(bestOf(entry({ bench1: 130, bench2: -150 }), 'bench')).toBe(130);
    expect(bestOf(entry({ benchBest: -140 }), 'bench')).toBeNull();
  });

  test('a push-pull meet has no squat', () => {
    expect(isContested(entry({ event: 'BD' }), 'squat')).toBe(false);
    expect(isContested(entry({ event: 'BD' }), 'deadlift')).toBe(true);
  });
});

describe('ranking', () => {
  test('every sort descends, with missing figures last', () => {
    const figure = fc.option(fc.integer({ min: 1, max: 900 }));
    const entries = fc.array(fc.record({ total: figure, dots: figure, wilks: figure }).map(entry));
    fc.assert(
      fc.property(entries, fc.constantFrom(...ENTRY_SORTS), (list, sort) => {
        const figures = rankEntries(list, { sort }).map((ranked) => ranked[sort] ?? -1);
        expect(figures).toEqual(list.map((each) => each[sort] ?? -1).sort((a, b) => b - a));
      }),
      { seed: 1 },
    );
  });

  test('the lighter lifter wins a tied total', () => {
    const tied = [
      entry({ bodyweight: null }),
      entry({ bodyweight: 92 }),
      entry({ bodyweight: 90 }),
    ];
    expect(rankEntries(tied, { sort: 'total' }).map((e) => e.bodyweight)).toEqual([90, 92, null]);
  });

  test('120 and 120+ are different classes, in that order', () => {
    const list = ['+', '120+', '', '59', '120', '105'].map((weightClass) => entry({ weightClass }));
    expect(weightClassesOf(list)).toEqual(['59', '105', '120', '120+', '+']);
    expect(rankEntries(list, { sort: 'total', weightClass: '120' })).toHaveLength(1);
  });

  test('a lifter entered in two divisions ranks once, but a bench-only entry stays apart', () => {
    const merged = mergePerformances([
      entry({ division: 'Open', place: '4' }),
      entry({ division: 'Juniors' }),
      entry({ division: 'Juniors' }),
      entry({ event: 'B', total: 150 }),
    ]);
    expect(merged.map(({ placings }) => placings.map((p) => `${p.division} ${p.place}`))).toEqual([
      ['Open 4', 'Juniors 1'],
      ['Open 1'],
    ]);
  });

  test('only traits that tell entries apart are named', () => {
    expect(varyingTraits([entry(), entry({ sex: 'F' })])).toEqual(['sex']);
  });
});

describe('search', () => {
  const meet = (name: string, date: string, town = ''): Meet => ({
    ...{ id: name, name, date, town },
    ...{ federation: 'SAMPLE', country: 'Poland', state: '', status: 'completed' },
  });
  const meets = [meet("Women's Cup", '2023-05-01', 'Wrocław'), meet('Coupe d’été', '2024-07-01')];
  const found = (filter: object) => filterMeets(meets, filter).map(({ name }) => name);

  test('ignores case, accents, apostrophes and word order', () => {
    expect(found({ q: 'WROCLAW womens' })).toEqual(["Women's Cup"]);
    expect(found({ q: '2024 cou' })).toEqual(['Coupe d’été']);
  });

  test('both ends of a date range count, and results come newest first', () => {
    expect(found({ from: '2023-05-01', to: '2024-07-01' })).toEqual(['Coupe d’été', "Women's Cup"]);
  });
});
