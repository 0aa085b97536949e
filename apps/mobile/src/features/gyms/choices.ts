import { UNITS } from '@powerlog/shared/units';
import type { PlateKind } from '@powerlog/shared/vocabulary';
import type { Choice } from '@/components/ui';

export const UNIT_CHOICES = UNITS.map((unit) => ({ value: unit, label: unit }));

export const PLATE_KIND_CHOICES: Choice<PlateKind>[] = [
  { value: 'calibrated', label: 'Calibrated' },
  { value: 'bumper', label: 'Bumper' },
  { value: 'iron', label: 'Iron' },
];
