import type { Payload } from '../entities';
import type { Unit } from '../units';
import type { BarKind, PlateKind } from '../vocabulary';
import { presetBar } from './bars';

export const GYM_PRESET_KEYS = ['home', 'commercial', 'travel', 'competition'] as const;
type GymPresetKey = (typeof GYM_PRESET_KEYS)[number];

type Inventory = { collar?: number; pairs: [weight: number, pairs: number][] };
type GymPreset = { name: string; bars: BarKind[]; kind: PlateKind } & Record<Unit, Inventory>;

// prettier-ignore
const GYM_PRESETS: Record<GymPresetKey, GymPreset> = {
  home: {
    name: 'Home gym', bars: ['power'], kind: 'bumper',
    kg: { pairs: [[25, 1], [20, 1], [15, 1], [10, 1], [5, 1], [2.5, 1], [1.25, 1]] },
    lb: { pairs: [[45, 1], [35, 1], [25, 1], [10, 1], [5, 2], [2.5, 1]] },
  },
  commercial: {
    name: 'Commercial gym', bars: ['power', 'womens', 'trap', 'ez'], kind: 'iron',
    kg: { pairs: [[25, 2], [20, 6], [15, 2], [10, 2], [5, 2], [2.5, 2], [1.25, 1]] },
    lb: { pairs: [[45, 8], [35, 1], [25, 2], [10, 2], [5, 2], [2.5, 1]] },
  },
  travel: {
    name: 'Travel gym', bars: ['power'], kind: 'iron',
    kg: { pairs: [[20, 2], [10, 1], [5, 1], [2.5, 1]] },
    lb: { pairs: [[45, 2], [25, 1], [10, 2], [5, 1]] },
  },
  competition: {
    name: 'Competition', bars: ['power', 'squat', 'deadlift'], kind: 'calibrated',
    kg: {
      collar: 2.5,
      pairs: [[25, 8], [20, 1], [15, 1], [10, 1], [5, 1], [2.5, 1], [1.25, 1], [0.5, 1], [0.25, 1]],
    },
    lb: { pairs: [[55, 8], [45, 1], [35, 1], [25, 1], [10, 2], [5, 1], [2.5, 1], [1.25, 1]] },
  },
};

export function blankGym(unit: Unit): Payload<'GymProfile'> {
  const bars = [presetBar('power', unit)];
  return { name: 'New gym', unit, bars, plates: [], collarWeight: 0, barByExercise: {} };
}

export function presetGym(key: GymPresetKey, unit: Unit): Payload<'GymProfile'> {
  const { name, bars, kind, [unit]: inventory } = GYM_PRESETS[key];
  return {
    ...blankGym(unit),
    name,
    bars: bars.map((barKind) => presetBar(barKind, unit)),
    plates: inventory.pairs.map(([weight, pairs]) => ({ weight, pairs, kind, color: null })),
    collarWeight: inventory.collar ?? 0,
  };
}

/** A new account's gym: an ordinary inventory, in the colours that are quickest to read. */
export function starterGym(unit: Unit): Payload<'GymProfile'> {
  const gym = presetGym('commercial', unit);
  const plates = gym.plates.map((plate) => ({ ...plate, kind: 'calibrated' as const }));
  return { ...gym, name: 'My gym', plates };
}
