import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  acceptOffer,
  followLoads,
  offerFor,
  reasonText,
  refitLoads,
  removeSets,
  reopenSet,
  logSet,
  suggestLoad,
  trueWeight,
  summariseRecent,
  updateSet,
} from '.';
import { presetBar, presetGym } from '../plates';
import { enter, lift, pastSet, planned, settingWith, weights } from './testing/sets';

const setting = settingWith();
const travel = settingWith({}, presetGym('travel', 'kg'));
const percent = (targetPercent, more = {}) => ({ reps: 5, targetPercent, max: 200, ...more });
const atRpe = (reps, targetRpe, more = {}) => ({ reps, targetRpe, ...more });
const why = (sets, index, where = setting) =>
  reasonText(suggestLoad(sets, sets[index], where).reason, 'kg');

describe('carrying a changed weight', () => {
  test('it reaches the following sets with the same target, and no others', () => {
    const sets = planned([percent(70), percent(70), percent(70), percent(80)]);
    expect(weights(enter(sets, 1, { weight: 145 }))).toEqual([140, 145, 145, 160]);
  });

  test('a second change carries again, but stops at a typed set', () => {
    let sets = planned([percent(70), percent(70), percent(70), percent(70)]);
    sets = enter(enter(sets, 0, { weight: 145 }), 2, { weight: 130 });
    expect(weights(enter(sets, 0, { weight: 150 }))).toEqual([150, 150, 130, 130]);
  });

  test('a weight that the profile cannot load carries as typed', () => {
    expect(weights(enter(planned([null, null]), 0, { weight: 101 }))).toEqual([101, 101]);
  });

  test('deleting the set that they followed does not blank the rest', () => {
    const sets = enter(planned([null, null]), 0, { weight: 100 });
    expect(weights(followLoads(sets, removeSets(sets, ['set-0']), setting))).toEqual([100]);
  });
});

describe('switching gym', () => {
  test.each([
    ['planned', () => planned(Array(3).fill({ reps: 5, targetLoad: 102.5 }))],
    ['carried', () => enter(planned([null, null, null]), 0, { weight: 102.5, reps: 5 })],
  ])('%s loads re-round and come back, and the done one stays', (_, start) => {
    const away = refitLoads(lift(start(), 0, null), travel);
    expect(weights(away)).toEqual([102.5, 100, 100]);
    expect(weights(enter(away, 0, { rpe: 8, rir: 2 }, travel))).toEqual([102.5, 100, 100]);
    expect(weights(refitLoads(away, setting))).toEqual([102.5, 102.5, 102.5]);
  });

  test('dumbbells do not change with the plates', () => {
    const curls = enter(planned([null, null], setting, 'curl'), 0, { weight: 22 });
    expect(weights(refitLoads(curls, travel))).toEqual([22, 22]);
  });
});

test('a bar in the other unit logs its true total, and any other weight logs as typed', () => {
  const mixed = settingWith({}, { ...setting.gym, bars: [presetBar('power', 'lb')] });
  const typed = (weight) => enter(planned([null]), 0, { weight })[0];
  expect(trueWeight(typed(100), mixed)).toBeCloseTo(100.41);
  expect(trueWeight(typed(101.5), mixed)).toBe(101.5);
  expect(trueWeight(typed(100), setting)).toBe(100);
});

describe('a load for an RPE target', () => {
  const recent = settingWith(summariseRecent([pastSet(180, 3, 8)]));

  test("it comes from today's sets, else recent ones, else the program's max, else nowhere", () => {
    const targets = Array(2).fill(atRpe(5, 8, { max: 150 }));
    expect(weights(planned([atRpe(5, 8)]))).toEqual([null]);
    expect(weights(planned(targets))).toEqual([125, 125]);
    expect(why(planned(targets), 0)).toBe("From the program's max of 150 kg");

    const sets = planned(targets, recent);
    expect(weights(sets)).toEqual([170, 170]);
    expect(why(sets, 0, recent)).toBe('From your recent 180 × 3 @ 8');

    const hard = lift(sets, 0, 9, recent);
    expect(weights(hard)).toEqual([170, 165]);
    expect(why(hard, 1, recent)).toBe("From today's 170 × 5 @ 9");
  });

  test('a typed first set carries until it is rated, and then its rating leads', () => {
    const typed = enter(planned(Array(2).fill(atRpe(5, 8))), 0, { weight: 150 });
    expect(weights(lift(typed, 0, null))).toEqual([150, 150]);
    expect(weights(lift(typed, 0, 8))).toEqual([150, 150]);
    expect(weights(lift(typed, 0, 7))).toEqual([150, 152.5]);
  });

  test('undoing the set takes its influence back', () => {
    const hard = lift(planned(Array(2).fill(atRpe(5, 8)), recent), 0, 10, recent);
    expect(weights(followLoads(hard, reopenSet(hard, 'set-0'), recent))).toEqual([170, 170]);
  });

  test.each([
    ['of more than 8 reps', pastSet(100, 9, 8)],
    ['with no RPE', pastSet(100, 5, null)],
    ['too easy to count', pastSet(100, 5, 4)],
    ['that was a warm-up', pastSet(100, 5, 8, { isWarmup: true })],
    ['that was missed', pastSet(100, 5, 10, { status: 'missed' })],
  ])('a set %s sets no load', (_, set) => {
    expect(weights(planned([atRpe(5, 8)], settingWith(summariseRecent([set]))))).toEqual([null]);
  });

  test('a load above the recent best e1RM is offered, not filled in', () => {
    const start = planned([atRpe(5, 8), atRpe(1, 9)], recent);
    const sets = lift(enter(start, 0, { weight: 200 }, recent), 0, 7, recent);
    expect(sets[1].weight).toBe(start[1].weight);
    const offer = offerFor(sets, sets[1], recent);
    expect(offer).toMatchObject({ loads: [{ weight: 237.5 }], exceeds: expect.closeTo(204) });
    expect(acceptOffer(sets, offer, recent)[1].weight).toBe(237.5);
  });

  test('a dumbbell that felt right is suggested again, not rounded to the plates', () => {
    const curls = enter(planned(Array(2).fill(atRpe(8, 8)), setting, 'curl'), 0, { weight: 22 });
    expect(weights(lift(curls, 0, 8))).toEqual([22, 22]);
  });
});

describe('back-offs', () => {
  const backoff = { reps: 5, backoffPercent: 10 };

  test('they follow the top set as it was really lifted', () => {
    const sets = planned([{ reps: 1, targetLoad: 200 }, backoff, backoff]);
    expect(weights(sets)).toEqual([200, 180, 180]);
    const lifted = lift(enter(sets, 0, { weight: 210 }), 0, 8);
    expect(weights(lifted)).toEqual([210, 187.5, 187.5]);
    expect(why(lifted, 1)).toBe('10% off your top set of 210 kg');
  });

  test('a missed top set gives way to the heaviest that was made', () => {
    const sets = lift(
      planned([{ reps: 1, targetLoad: 190 }, { reps: 1, targetLoad: 200 }, backoff]),
      0,
      9,
    );
    const missed = logSet(sets, sets[1], 'missed', '2026-03-09T19:00:00.000Z');
    expect(followLoads(sets, missed, setting)[2].weight).toBe(170);
  });
});

describe('a percent set that felt off', () => {
  const sets = planned([
    ...Array(3).fill(percent(80, { targetRpe: 8 })),
    percent(70, { targetRpe: 6 }),
  ]);
  const offerAfter = (lifted) => offerFor(lifted, lifted[1], setting);

  test('half a point is no news', () => {
    expect(offerAfter(lift(sets, 0, 8.5))).toBeNull();
  });

  test('a full point changes nothing by itself, and one tap adjusts the rest', () => {
    const hard = lift(sets, 0, 9);
    expect(weights(hard)).toEqual([160, 160, 160, 140]);
    const adjusted = acceptOffer(hard, offerAfter(hard), setting);
    expect(weights(adjusted)).toEqual([160, 155, 155, 135]);
    expect(offerAfter(adjusted)).toBeNull();
  });

  test('with no RPE in the plan, only a hard set brings an offer', () => {
    const plain = planned([percent(75), percent(75)]);
    expect(offerAfter(lift(plain, 0, 6))).toBeNull();
    expect(offerAfter(lift(plain, 0, 9.5))?.loads).toEqual([{ setId: 'set-1', weight: 142.5 }]);
  });
});

test('no run of logging, offers and gym switches rewrites a typed or done weight', () => {
  const target = fc.constantFrom(null, percent(80, { targetRpe: 8 }), atRpe(3, 8), {
    reps: 5,
    backoffPercent: 5,
  });
  const step = fc.record({
    kind: fc.constantFrom('type', 'lift', 'offer', 'gym', 'warmup'),
    index: fc.nat(4),
    n: fc.integer({ min: 12, max: 20 }),
  });
  fc.assert(
    fc.property(
      fc.array(target, { minLength: 5, maxLength: 5 }),
      fc.array(step, { maxLength: 15 }),
      (targets, steps) => {
        let sets = planned(targets);
        for (const { kind, index, n } of steps) {
          const fixed = sets.filter(
            (set, at) =>
              (set.isWeightTyped || set.status === 'done') && !(kind === 'type' && at === index),
          );
          const offer = offerFor(sets, sets[index], setting);
          if (kind === 'type') sets = enter(sets, index, { weight: n * 8.25, reps: 3 });
          if (kind === 'lift') sets = lift(sets, index, n / 2);
          if (kind === 'offer' && offer) sets = acceptOffer(sets, offer, setting);
          if (kind === 'gym') sets = refitLoads(sets, n % 2 ? travel : setting);
          if (kind === 'warmup')
            sets = followLoads(sets, updateSet(sets, `set-${index}`, { isWarmup: true }), setting);
          for (const set of fixed) expect(sets[set.order].weight).toBe(set.weight);
        }
      },
    ),
    { seed: 1 },
  );
});
