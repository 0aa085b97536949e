import fc from 'fast-check';
import type { Bar, Payload } from '../entities';
import { type Unit, UNITS } from '../units';
import { BAR_KINDS, PLATE_KINDS } from '../vocabulary';
import { presetBar } from './bars';
import { blankGym } from './gym-presets';
import { USUAL_PLATE_WEIGHTS } from './plate-shapes';

type Setup = { gym: Payload<'GymProfile'>; bar: Bar };

/** A gym with a power bar and these pairs, by plate weight. */
export function gymWith(unit: Unit, pairs: Record<number, number>, collarWeight = 0): Setup {
  const plates = Object.entries(pairs).map(([weight, count]) => ({
    weight: Number(weight),
    pairs: count,
    kind: 'calibrated' as const,
    color: null,
  }));
  return { gym: { ...blankGym(unit), plates, collarWeight }, bar: presetBar('power', unit) };
}

/** Any inventory in either unit, with a bar in either unit. */
export const anySetup: fc.Arbitrary<Setup> = fc.constantFrom(...UNITS).chain((unit) => {
  const plate = fc.record({
    weight: fc.constantFrom(...USUAL_PLATE_WEIGHTS[unit]),
    pairs: fc.nat(4),
    kind: fc.constantFrom(...PLATE_KINDS),
    color: fc.constant(null),
  });
  return fc
    .tuple(
      fc.uniqueArray(plate, { selector: ({ weight }) => weight }),
      fc.constantFrom(0, 0.25, 2.5),
      fc.constantFrom(...BAR_KINDS),
      fc.constantFrom(unit, ...UNITS),
    )
    .map(([plates, collarWeight, kind, barUnit]) => ({
      gym: { ...blankGym(unit), plates, collarWeight },
      bar: presetBar(kind, barUnit),
    }));
});

export const anyKg = fc.integer({ min: 0, max: 3000 }).map((tenths) => tenths / 10);
