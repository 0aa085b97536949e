import { describe, expect, it } from 'vitest';
import { IMPORT_LIMITS } from '../limits';
import { readSheets, readText } from '../read';
import { draftOf, outline, sheetOf } from '../testing';

const TITLES = 'Exercise|Sets|Reps';
const blocksOf = (text: string) =>
  draftOf(readText(text)).weeks.map(({ block }) => block && `${block.name}: ${block.type}`);

describe('weeks', () => {
  it('counts by position where the numbers start again', () => {
    const cycle = (reps: number) =>
      `Week 1\nDay 1\nSquat 3x${reps}\nWeek 2\nDay 1\nSquat 4x${reps}\n`;
    const text = `Volume block\n${cycle(8)}Peaking block\n${cycle(2)}`;
    expect(outline(draftOf(readText(text)))).toEqual([
      '1.1 Squat 3x8',
      '2.1 Squat 4x8',
      '3.1 Squat 3x2',
      '4.1 Squat 4x2',
    ]);
    expect(blocksOf(text)).toEqual([
      'Volume block: accumulation',
      undefined,
      'Peaking block: peak',
      undefined,
    ]);
  });

  it('repeats a range of weeks, and ends a deload with its week', () => {
    expect(blocksOf('Weeks 1-2\nSquat 3x5\nWeek 3 - Deload\nSquat 2x5\nWeek 4\nSquat 3x3')).toEqual(
      ['Weeks 1-2: custom', undefined, 'Deload: deload', 'From week 4: custom'],
    );
  });

  it('does not take the last line of an outline for the heading of the days', () => {
    expect(
      draftOf(readText('Weeks 1-2: learn\nWeeks 3-6: push\nDay 1\nSquat 3x5\nDay 2\nBench 3x5'))
        .weeks,
    ).toHaveLength(1);
  });

  it('starts a week where a weekday comes again, and drops rest days', () => {
    expect(
      outline(
        draftOf(readText('Monday\nSquat 3x5\nTuesday: rest\nFriday\nBench 3x5\nMonday\nSquat 3x3')),
      ),
    ).toEqual(['1.1 Squat 3x5', '1.2 Bench 3x5', '2.1 Squat 3x3']);
  });

  it('says which week a revision starts at', () => {
    expect(draftOf(readText('Week 2\nSquat 3x5\nWeek 3\nSquat 3x3')).firstWeekNumber).toBe(2);
    expect(draftOf(readText('Squat 3x5')).firstWeekNumber).toBeUndefined();
  });

  it('lists a test day that gives no sets', () => {
    expect(
      draftOf(readText('Day 1: squat 2x2\nDay 2: squat 1x1\nDay 3: test new 1RM')).unread,
    ).toMatchObject([{ place: 'line 3' }]);
  });
});

describe('sheets', () => {
  const inputs = sheetOf('Inputs', 'Lift|Weight|Reps|1RM|Training max', 'Squat|180|3|200|180');

  it('reads a sheet a week, trusting the tab over a stale label, and offers the maxes', () => {
    const draft = draftOf(
      readSheets([
        inputs,
        sheetOf('Week 1', 'Week 1', TITLES, 'Squat|3|5'),
        sheetOf('Week 2', 'Week 1', TITLES, 'Squat|3|3'),
      ]),
    );
    expect(outline(draft)).toEqual(['1.1 Squat 3x5', '2.1 Squat 3x3']);
    expect(draft.sheetsRead).toEqual(['Week 1', 'Week 2']);
    expect(draft.maxes).toMatchObject([
      { name: 'Squat', weight: 200, kind: 'oneRepMax', origin: { place: 'Inputs!D2' } },
      { name: 'Squat', weight: 180, kind: 'trainingMax' },
    ]);
  });

  it('reads a sheet a day, without hidden sheets and columns', () => {
    const upper = { ...sheetOf('Upper', `${TITLES}|Weight`, 'Bench|3|5|999'), hiddenColumns: [3] };
    const hidden = { ...sheetOf('Legs', TITLES, 'Lunge|1|1'), isHidden: true };
    expect(
      outline(draftOf(readSheets([inputs, upper, hidden, sheetOf('Lower', TITLES, 'Squat|3|5')]))),
    ).toEqual(['1.1 Bench 3x5', '1.2 Squat 3x5']);
  });

  const two = [5, 3].map((reps, i) =>
    sheetOf(
      ['Novice', 'Advanced'][i]!,
      TITLES,
      'Day 1',
      `Squat|3|${reps}`,
      'Day 2',
      `Bench|3|${reps}`,
    ),
  );

  it('reads the first of several programs, and offers the others', () => {
    expect(draftOf(readSheets(two)).programs.map(({ name }) => name)).toEqual([
      'Novice',
      'Advanced',
    ]);
    expect(outline(draftOf(readSheets(two, { program: 1 })))).toEqual([
      '1.1 Squat 3x3',
      '1.2 Bench 3x3',
    ]);
  });

  it('does not pour a second program’s days into the first one’s week', () => {
    const week = (name: string, days: string[]) =>
      sheetOf(name, 'Week 1', ...days.flatMap((day) => [day, 'Squat 3x5']));
    const draft = draftOf(
      readSheets([
        week('Linear', ['Monday', 'Wednesday', 'Friday']),
        week('Waves', ['Day 1', 'Day 2', 'Day 3']),
      ]),
    );
    expect([outline(draft).length, draft.programs.length]).toEqual([3, 2]);
  });

  it('makes no days of a chart of percents', () => {
    expect(
      outline(
        draftOf(
          readSheets([sheetOf('', 'Day|Lift|%', '3|Bench|80', TITLES, 'Day 1', 'Squat|3|5')]),
        ),
      ),
    ).toEqual(['1.1 Squat 3x5']);
  });

  it('reads chosen sheets as one program', () => {
    expect(draftOf(readSheets(two, { sheets: ['Novice', 'Advanced'] })).weeks).toHaveLength(2);
  });

  it('passes over a log that is too long, and says so', () => {
    const log = { name: 'Data', rows: Array(IMPORT_LIMITS.rows + 1).fill(['Squat 1x1']) };
    expect(draftOf(readSheets([log, two[0]!])).doubts).toEqual([expect.stringContaining('“Data”')]);
  });
});

describe('the lifter’s own account', () => {
  it('swaps sets and reps, and sets the unit', () => {
    const draft = draftOf(readText('Squat 5x3 @100', { swapSetsAndReps: true, unit: 'lb' }));
    expect([outline(draft), draft.unit]).toEqual([['1.1 Squat 3x5 100'], 'lb']);
  });

  it('reads a sheet in an unknown language once its columns and headings are named', () => {
    const sheet = sheetOf(
      '',
      'liike|toistot|sarjat|toistot|sarjat',
      'maanantai',
      'kyykky|5|3|4|3',
      'torstai',
      'penkki|8|2|6|2',
    );

    const mapping = {
      columns: { 0: 'exercise', 1: 'reps', 2: 'sets', 3: 'reps', 4: 'sets' },
      rows: { 0: 'ignore', 1: 'day', 3: 'day' },
    } as const;
    expect(outline(draftOf(readSheets([sheet], { mappings: { '': mapping } })))).toEqual([
      '1.1 kyykky 3x5',
      '1.2 penkki 2x8',
      '2.1 kyykky 3x4',
      '2.2 penkki 2x6',
    ]);
  });

  it('reads the same again from the columns that it found', () => {
    const sheets = [
      sheetOf('', 'Day|Exercise|Set 1||Set 2|', '1|Squat|80|x6|85|x4', '2|Bench|60|x8|65|x6'),
    ];
    const draft = draftOf(readSheets(sheets));
    expect(draft.mappings['']?.columns).toMatchObject({
      0: 'day',
      1: 'exercise',
      2: 'load',
      3: 'reps',
    });
    expect(outline(draftOf(readSheets(sheets, { mappings: draft.mappings })))).toEqual(
      outline(draft),
    );
  });
});

describe('what is refused', () => {
  it.each([
    ['empty', ' \n\n'],
    ['notAProgram', 'The room is 3x4 and the desk is 1x2.\nItem,Price\nbench,235'],
    ['pastLimit', 'Weeks 1-99\nSquat 5x5\n'.repeat(3)],
    ['pastLimit', 'Squat 50 sets of 1\n'.repeat(601)],
    ['pastLimit', 'Squat 5x5\n'.repeat(IMPORT_LIMITS.rows + 1)],
  ])('%s', (reason, text) => expect(readText(text)).toMatchObject({ state: 'failed', reason }));
});
