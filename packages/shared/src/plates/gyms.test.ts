import { expect, test } from 'vitest';
import { entitySchemas } from '../entities';
import { UNITS } from '../units';
import { barFor, presetBar } from './bars';
import { withBar, withoutBar } from './gym-edits';
import { freeName, gymFields } from './gym-form';
import { GYM_PRESET_KEYS, presetGym } from './gym-presets';
import { changeGymUnit } from './gym-unit';

const commercial = presetGym('commercial', 'kg');

test.each(GYM_PRESET_KEYS)('the %s preset can be stored in both units', (key) => {
  for (const unit of UNITS) {
    expect(entitySchemas.GymProfile.parse(presetGym(key, unit))).toEqual(presetGym(key, unit));
  }
});

test('an exercise gets its remembered bar, else its kind, else the power bar', () => {
  const gym = { ...commercial, barByExercise: { press: 'Women’s bar', row: 'A deleted bar' } };
  expect(barFor(gym, { id: 'press', barKind: 'power' })?.name).toBe('Women’s bar');
  expect(barFor(gym, { id: 'curl', barKind: 'ez' })?.name).toBe('EZ bar');
  expect(barFor(gym, { id: 'row', barKind: 'swiss' })?.name).toBe('Power bar');
  expect(barFor(gym, { id: 'dip', barKind: null })).toBeNull();
});

test('swapping units trades 20 kg plates for 45 lb ones and leaves a custom bar alone', () => {
  const axle = { ...presetBar('power', 'kg'), name: 'Axle', weight: 11, unit: null };
  const swapped = changeGymUnit({ ...commercial, bars: [commercial.bars[0]!, axle] }, 'swap');
  expect(swapped.plates.map(({ weight }) => weight)).toEqual([55, 45, 35, 25, 10, 5, 2.5]);
  expect(swapped.bars).toMatchObject([
    { weight: 45, unit: 'lb' },
    { weight: 11, unit: 'kg' },
  ]);
});

test('relabelling keeps the plates’ figures, and the bars’ true weights', () => {
  const gym = { ...commercial, bars: [{ ...commercial.bars[0]!, unit: null }] };
  expect(changeGymUnit(gym, 'relabel')).toMatchObject({
    unit: 'lb',
    plates: commercial.plates,
    bars: [{ weight: 20, unit: 'kg' }],
  });
});

test.each(['', ' ', '1e30', '-1', '1.5', '51', 'two'])('"%s" is refused as a count', (text) => {
  expect(gymFields.pairs().safeParse(text).error?.issues).toMatchObject([
    { message: 'Enter a whole number from 0 to 50 pairs.' },
  ]);
});

test('a plate size takes a decimal comma, and is refused when it is doubled or too fine', () => {
  const size = gymFields.plateWeight('kg', [2.5]);
  expect(size.parse(' 0,125')).toBe(0.125);
  expect(size.safeParse('2,50').error?.issues[0]?.message).toMatch('already has');
  expect(size.safeParse('1.0001').error?.issues[0]?.message).toMatch('3 decimals');
  expect(size.safeParse('0').success).toBe(false);
});

test('names clash whatever their case or spacing', () => {
  expect(gymFields.name('bar', ['Power bar']).safeParse(' power  BAR').success).toBe(false);
  expect(freeName('Home gym', ['home gym', 'Home gym 2'])).toBe('Home gym 3');
});

test('a renamed bar keeps its exercises, and a removed one lets them go', () => {
  const gym = { ...commercial, barByExercise: { shrug: 'Trap bar' } };
  const renamed = withBar(gym, { ...presetBar('trap', 'kg'), name: 'Hex bar' }, 'Trap bar');
  expect(barFor(renamed, { id: 'shrug', barKind: 'power' })?.name).toBe('Hex bar');
  expect(barFor(withoutBar(renamed, 'Hex bar'), { id: 'shrug', barKind: 'power' })?.name).toBe(
    'Power bar',
  );
});
