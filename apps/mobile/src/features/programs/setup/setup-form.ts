import { zodResolver } from '@hookform/resolvers/zod';
import {
  maxText,
  setupSchema,
  type MaxLift,
  type Setup,
  type SetupText,
} from '@powerlog/shared/programs';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { confirm } from '@/components/ui';
import { read } from '@/db';
import { usePreferences } from '@/features/preferences';
import { today } from '@/platform/today';
import { readActiveProgram } from '../data/read-program';

export type SetupForm = UseFormReturn<SetupText, unknown, Setup>;

export function useSetupForm(
  lifts: MaxLift[],
  initial: Pick<SetupText, 'maxKind' | 'trainingDays'> & { startDate?: string },
): SetupForm {
  const { unit } = usePreferences();
  return useForm({
    resolver: zodResolver(setupSchema(lifts, unit, today())),
    defaultValues: {
      startDate: today(),
      ...initial,
      maxes: lifts.map((lift) => maxText(lift, unit)),
    },
  });
}

/** True at once unless another program would be archived. */
export async function confirmActivation(programId?: string): Promise<boolean> {
  const active = await read(readActiveProgram);
  if (!active || active.id === programId) return true;
  return confirm({
    title: `Archive “${active.name}”?`,
    message: 'One program is active at a time. You can activate it again where you left off.',
    action: 'Archive and activate',
  });
}
