import { layOutSleeve, loadBar, presetGym, USUAL_PLATE_WEIGHTS } from '@powerlog/shared/plates';
import { PLATE_KINDS } from '@powerlog/shared/vocabulary';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutCallouts, textEms } from './callout-layout';
import { drawToScale } from './geometry';

const meet = presetGym('competition', 'kg');
const bar = meet.bars[0]!;

function draw(kg: number, width: number, gym = meet) {
  const layout = layOutSleeve(loadBar(kg, gym, bar), gym, bar);
  return { layout, drawing: drawToScale(layout, 29, { width, height: 250 }) };
}

const anyDrawing = fc
  .tuple(
    fc.integer({ min: 80, max: 2000 }),
    fc.integer({ min: 288, max: 1040 }),
    fc.constantFrom(...PLATE_KINDS),
  )
  .map(([quarters, width, kind]) => {
    const plates = USUAL_PLATE_WEIGHTS.kg.map((weight) => ({
      weight,
      pairs: 3,
      kind,
      color: null,
    }));
    return draw(quarters / 4, width, { ...meet, plates });
  });

test('a 25 is drawn 450 by 27, and a 2.5 beside it 190 by 16', () => {
  const [red, black] = draw(80, 358).drawing.plates;
  expect(red!.height / red!.width).toBeCloseTo(450 / 27);
  expect(black!.height / red!.height).toBeCloseTo(190 / 450);
  expect(black!.width / red!.width).toBeCloseTo(16 / 27);
});

test('up to 500 kg and at any width, one scale holds and nothing leaves the picture', () => {
  fc.assert(
    fc.property(anyDrawing, ({ layout, drawing }) => {
      const scale = drawing.sleeve.width / layout.sleeveMm;
      let innerFace = drawing.sleeve.x;
      drawing.plates.forEach((plate, index) => {
        expect(plate.height).toBeCloseTo(layout.plates[index]!.diameterMm * scale);
        expect(plate.width).toBeCloseTo(layout.plates[index]!.thicknessMm * scale);
        expect(plate.x).toBeCloseTo(innerFace);
        expect(plate.y + plate.height / 2).toBeCloseTo(drawing.height / 2);
        innerFace += plate.width;
      });
      expect(innerFace + (drawing.collar?.width ?? 0)).toBeLessThan(drawing.width);
      expect(drawing.sleeve.x + drawing.sleeve.width).toBeLessThan(drawing.width);
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('every plate has a label, and no two labels touch or leave the picture', () => {
  fc.assert(
    fc.property(anyDrawing, ({ drawing: { plates, width } }) => {
      const { callouts, fontSize } = layOutCallouts(plates, width);
      expect(new Set(callouts.map(({ weight }) => Number(weight)))).toEqual(
        new Set(plates.map(({ weight }) => weight)),
      );
      let taken = 0;
      for (const { weight, times, labelX } of callouts) {
        const half = (textEms(weight + times) * fontSize) / 2;
        expect(labelX - half).toBeGreaterThan(taken);
        taken = labelX + half;
      }
      expect(taken).toBeLessThan(width);
      expect(fontSize).toBeGreaterThan(11);
    }),
    { seed: 8, numRuns: 200 },
  );
});
