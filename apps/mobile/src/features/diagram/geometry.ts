import { FULL_DIAMETER_MM, type SleeveLayout } from '@powerlog/shared/plates';

export type Box = { x: number; y: number; width: number; height: number };
export type DrawnPlate = Box & { weight: number; color: string };

/** One end of the bar from the side, in points. A single scale serves both directions. */
export type Drawing = {
  width: number;
  /** Of the largest plate there is, so that the bar stays put as plates change. */
  height: number;
  shaft: Box;
  shoulder: Box;
  sleeve: Box;
  plates: DrawnPlate[];
  collar: Box | null;
};

const SLEEVE_DIAMETER_MM = 50;
const SHOULDER = { thicknessMm: 28, diameterMm: 76 };
const LEAST_SHAFT_MM = 70;
/** Of the width that the sleeve leaves, this share goes to the shaft and the rest stays clear. */
const SHAFT_SHARE = 0.72;
const END_MARGIN = 14;

export function drawToScale(
  layout: SleeveLayout,
  shaftMm: number,
  room: { width: number; height: number },
): Drawing {
  const spanMm = LEAST_SHAFT_MM + SHOULDER.thicknessMm + layout.sleeveMm + layout.overhangMm;
  const width = Math.max(1, room.width - END_MARGIN);
  const scale = Math.min(width / spanMm, room.height / FULL_DIAMETER_MM);
  const height = FULL_DIAMETER_MM * scale;
  const shaftLength = LEAST_SHAFT_MM * scale + (width - spanMm * scale) * SHAFT_SHARE;
  const sleeveStart = shaftLength + SHOULDER.thicknessMm * scale;

  const box = (piece: { offsetMm: number; thicknessMm: number; diameterMm: number }): Box => ({
    x: sleeveStart + piece.offsetMm * scale,
    y: (height - piece.diameterMm * scale) / 2,
    width: piece.thicknessMm * scale,
    height: piece.diameterMm * scale,
  });

  return {
    width: room.width,
    height,
    shaft: { x: 0, y: (height - shaftMm * scale) / 2, width: shaftLength, height: shaftMm * scale },
    shoulder: box({ ...SHOULDER, offsetMm: -SHOULDER.thicknessMm }),
    sleeve: box({ offsetMm: 0, thicknessMm: layout.sleeveMm, diameterMm: SLEEVE_DIAMETER_MM }),
    plates: layout.plates.map((plate) => ({
      ...box(plate),
      weight: plate.weight,
      color: plate.color,
    })),
    collar: layout.collar && box(layout.collar),
  };
}
