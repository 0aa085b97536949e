import {
  MAX_WEIGHT_KG,
  otherUnit,
  parseTypedWeight,
  weightLimitText,
  weightText,
  type Unit,
} from '@powerlog/shared/units';
import { useState } from 'react';

export type Target = {
  /** Null while the field is empty or refused. */
  kg: number | null;
  text: string;
  unit: Unit;
  error: string | null;
  type(text: string): void;
  set(kg: number): void;
  switchUnit(): void;
};

/** `typed` is kept beside the weight, so that "65," stays in the field and nothing is rounded. */
type Entry = { kg: number | null; typed?: { text: string; unit: Unit } };

/** The weight that is asked for. It is in the gym's unit until the lifter switches. */
export function useTarget(startKg: number | null, gymUnit: Unit): Target {
  const [{ kg, typed }, setEntry] = useState<Entry>({ kg: startKg });
  const [chosenUnit, setChosenUnit] = useState<Unit>();
  const unit = chosenUnit ?? gymUnit;
  const untouched = kg === null ? '' : weightText(kg, unit);
  const text = typed?.unit === unit ? typed.text : untouched;
  const isRefused = kg === null && !['', '.', ','].includes(text.trim());

  return {
    kg,
    text,
    unit,
    error: isRefused ? `Enter a weight from 0 to ${weightLimitText(unit)}.` : null,
    type: (next) => setEntry({ kg: parseTypedWeight(next, unit), typed: { text: next, unit } }),
    set: (next) => setEntry({ kg: Math.min(next, MAX_WEIGHT_KG) }),
    switchUnit: () => {
      setEntry({ kg });
      setChosenUnit(otherUnit(unit));
    },
  };
}
