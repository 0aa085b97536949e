import { describe, expect, it } from 'vitest';
import { parseColumnTitle } from './column-titles';
import { parseHeading } from './headings';

describe('headings', () => {
  it.each([
    ['WK 2', 2, undefined],
    ['W3D2', 3, 2],
    ['Prep phase week one, Day 3', 1, 3],
    ['2. Woche', 2, undefined],
    ['Semana 4 – Miércoles', 4, 3],
    ['Semaine 2 Jour 1', 2, 1],
    ['3 неделя', 3, undefined],
    ['第二周', 2, undefined],
    ['1주차 2일차', 1, 2],
    ['Terça-feira', undefined, 2],
    ['Fri: bench', undefined, 5],
  ])('%s', (text, week, day) => {
    const heading = parseHeading(text);
    expect([heading?.week?.number, heading?.day?.number]).toEqual([week, day]);
  });

  it.each([
    '12 week program',
    'Week 1 is where you learn the lifts',
    'Squat 2x5 at 80% of Monday',
    'Sun salutation',
    '3 day split',
  ])('“%s” is none', (text) => expect(parseHeading(text)).toBeUndefined());

  it('tells a range of weeks from a week and its sets', () => {
    expect(parseHeading('Weeks 1-3')?.week).toMatchObject({ number: 1, lastNumber: 3 });
    expect(parseHeading('Week 1 - 3x5')).toMatchObject({ week: { key: '1' }, rest: '3x5' });
    expect(parseHeading('Week 1 - 3x5')?.week?.lastNumber).toBeUndefined();
  });
});

describe('column titles', () => {
  it.each([
    ['sets_prescribed', 'sets'],
    ['Set #', 'setNumber'],
    ['Sets × Reps', 'scheme'],
    ['Reps per set', 'reps'],
    ['% TM', 'percent'],
    ['Weight Percent', 'percent'],
    ['Gewicht (kg)', 'load'],
    ['Repetições', 'reps'],
    ['Подходы', 'sets'],
    ['动作', 'exercise'],
    ['Actual reps', 'ignore'],
    ['Warm-up sets', 'ignore'],
    ['exercise_id', 'ignore'],
    ['Weighted dips', undefined],
  ])('%s', (text, role) => expect(parseColumnTitle(text)?.role).toBe(role));
});
