import { expect, test } from 'vitest';
import { presetGym } from './gym-presets';
import { loadBar } from './loading';
import { PLATE_COLORS, plateShape } from './plate-shapes';
import { layOutSleeve } from './sleeve';
import { describeStack, listPlates } from './words';

const meet = presetGym('competition', 'kg');
const bar = meet.bars[0]!;

test('plates sit face to face from the shoulder, and the collar after them', () => {
  const { plates, collar } = layOutSleeve(loadBar(150, meet, bar), meet, bar);
  expect(plates).toMatchObject([
    { weight: 25, offsetMm: 0, diameterMm: 450, color: PLATE_COLORS.red },
    { weight: 25, offsetMm: 27 },
    { weight: 10, offsetMm: 54, diameterMm: 325, color: PLATE_COLORS.green },
    { weight: 2.5, offsetMm: 75, diameterMm: 190, color: PLATE_COLORS.black },
  ]);
  expect(collar?.offsetMm).toBe(91);
});

test('500 kg fits the sleeve in steel and not in bumpers', () => {
  const bumpers = { ...meet, plates: meet.plates.map((p) => ({ ...p, kind: 'bumper' as const })) };
  const loading = loadBar(500, meet, bar);
  expect(layOutSleeve(loading, meet, bar).overhangMm).toBe(0);
  expect(layOutSleeve(loading, bumpers, bar).overhangMm).toBeGreaterThan(200);
});

test('an unlisted weight keeps its neighbour’s density but not its colour', () => {
  const spec = (weight: number) => plateShape({ weight, kind: 'calibrated', color: null }, 'kg');
  const density = (weight: number) =>
    weight / (spec(weight).diameterMm ** 2 * spec(weight).thicknessMm);
  expect(density(7) / density(5)).toBeCloseTo(1);
  expect(spec(30)).toMatchObject({ diameterMm: 450, color: PLATE_COLORS.chrome });
});

test('the loading in words names bar, plates, collar and total', () => {
  expect(describeStack(loadBar(145, meet, bar), meet, bar)).toBe(
    'Power bar, 20 kg. Each side, from the inside out: 2 plates of 25 kg, one 10 kg plate, a 2.5 kg collar. 145 kg in all.',
  );
  expect(describeStack(loadBar(20, meet, bar), meet, bar)).toBe('Power bar, 20 kg, empty.');
  expect(listPlates([25, 25, 25, 25, 5, 5, 0.125])).toBe('25 × 4, 5, 5, 0.125');
});
