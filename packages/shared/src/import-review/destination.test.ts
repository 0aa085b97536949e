import { expect, test } from 'vitest';
import { placeWeeks } from '.';

const PROGRAM = { weeks: 6, trainedWeeks: 2 };

test.each([
  ['an addition drops nothing', 'append', 6, null, [6, 0, 0, 6]],
  ['a whole revision skips the trained weeks', 'replaceUntrained', 6, null, [2, 4, 2, 4]],
  ['a shorter revision is taken whole', 'replaceUntrained', 4, null, [2, 4, 0, 4]],
  ['the first week, once chosen, outranks the guess', 'replaceUntrained', 6, 0, [2, 4, 0, 6]],
] as const)('%s', (_, mode, weeks, chosen, [kept, dropped, firstWeek, taken]) => {
  expect(placeWeeks(PROGRAM, mode, { weeks }, chosen)).toEqual({ kept, dropped, firstWeek, taken });
});

test.each([
  [3, 0],
  [2, 1],
])(
  'a long revision that starts at week %i loses no untrained week',
  (firstWeekNumber, firstWeek) => {
    const imported = { weeks: 6, firstWeekNumber };
    expect(placeWeeks(PROGRAM, 'replaceUntrained', imported, null)).toMatchObject({ firstWeek });
  },
);
