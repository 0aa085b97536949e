import type { Unit } from '@powerlog/shared/units';
import type { Field } from '@powerlog/shared/workout';
import { createContext } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/theme';

/** Past this text size four fields no longer fit one line of a narrow phone. */
export const LARGEST_SCALE_ON_ONE_LINE = 1.2;

const line = { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm } as const;
const cell = { margin: 1.5 };
const number = { width: size.touch };
const tick = { width: size.touch, marginLeft: space.xs };

export const oneLine = StyleSheet.create({
  line,
  number,
  tick,
  weight: { ...cell, flex: 1.6, minWidth: size.touch },
  other: { ...cell, flex: 1, minWidth: size.touch },
});

/** Number, weight and reps; then RPE, RIR and the tick. */
export const twoLines = StyleSheet.create({
  line: { ...line, flexWrap: 'wrap' },
  number,
  tick,
  weight: { ...cell, flexGrow: 1, flexBasis: '45%', minWidth: 0 },
  other: { ...cell, flexGrow: 1, flexBasis: '32%', minWidth: 0 },
});

export const ColumnsContext = createContext<typeof oneLine | typeof twoLines>(oneLine);

export function columnName(field: Field, unit: Unit): string {
  return { weight: unit, reps: 'Reps', rpe: 'RPE', rir: 'RIR' }[field];
}

export function spokenField(field: Field, unit: Unit): string {
  return field === 'weight' ? `Weight in ${unit}` : columnName(field, unit);
}
