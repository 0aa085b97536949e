import type { Bar } from '../entities';
import { toKg } from '../units';
import { type Equipment, sleeveLength } from './bars';
import type { Stack } from './loading';
import { type PlateShape, plateShape } from './plate-shapes';

/** `offsetMm` runs from the sleeve's shoulder to the piece's inner face. */
type SeatedPlate = PlateShape & { weight: number; offsetMm: number };
type SeatedCollar = { offsetMm: number; thicknessMm: number; diameterMm: number };

export type SleeveLayout = {
  plates: SeatedPlate[];
  collar: SeatedCollar | null;
  sleeveMm: number;
  /** How far the plates and the collar would stand past the sleeve's end. */
  overhangMm: number;
};

const COMPETITION_COLLAR = { thicknessMm: 72, diameterMm: 104 };
const CLAMP = { thicknessMm: 40, diameterMm: 80 };
const HEAVIEST_CLAMP_KG = 1;

/** Where everything sits on one sleeve, in real millimetres. */
export function layOutSleeve(stack: Stack, gym: Equipment, bar: Bar): SleeveLayout {
  let usedMm = 0;
  const seat = <Piece extends { thicknessMm: number }>(
    piece: Piece,
  ): Piece & { offsetMm: number } => {
    const offsetMm = usedMm;
    usedMm += piece.thicknessMm;
    return { ...piece, offsetMm };
  };

  const plates = stack.perSide.map((weight) => seat({ ...shapeInGym(weight, gym), weight }));
  const isClamp = toKg(gym.collarWeight, gym.unit) <= HEAVIEST_CLAMP_KG;
  const collar = stack.hasCollars ? seat(isClamp ? CLAMP : COMPETITION_COLLAR) : null;
  const sleeveMm = sleeveLength(bar);
  return { plates, collar, sleeveMm, overhangMm: Math.max(0, usedMm - sleeveMm) };
}

function shapeInGym(weight: number, gym: Equipment): PlateShape {
  const plate = gym.plates.find((owned) => owned.weight === weight);
  return plateShape(plate ?? { weight, kind: 'calibrated', color: null }, gym.unit);
}
