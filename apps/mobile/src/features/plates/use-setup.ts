import type { Bar } from '@powerlog/shared/entities';
import { barFor, everydayBar } from '@powerlog/shared/plates';
import type { Unit } from '@powerlog/shared/units';
import { useState } from 'react';
import { readRow, useLocalQuery } from '@/db';
import { type Gym, rememberBar, useDefaultGym, useGyms } from '@/features/gyms';
import type { PlateRequest } from './request';

/** Where and on what the lifter is loading. */
export type Setup = {
  /** With `collarWeight` as it is switched here. */
  gym: Gym;
  bar: Bar | null;
  exerciseName: string | undefined;
  /** One collar, when they are on. */
  collarOnOffer: number;
  chooseGym(gym: Gym): void;
  chooseBar(bar: Bar): void;
  chooseCollars(areOn: boolean): void;
};

type Choices = { gymId?: string | null; barName?: string; hasCollars?: boolean };

/** For a gym that lists none of its own. */
const MEET_COLLAR: Record<Unit, number> = { kg: 2.5, lb: 5 };

/** Undefined until the gyms and the set's exercise have been read. */
export function useSetup(request: PlateRequest | null): Setup | undefined {
  const [choices, setChoices] = useState<Choices>({ gymId: request?.gymId });
  const defaultGym = useDefaultGym();
  const gym = useGyms().data?.find(({ id }) => id === choices.gymId) ?? defaultGym;
  const exerciseId = request?.exerciseId ?? '';
  const { data: exercise, isLoading } = useLocalQuery(
    ['plates-exercise', exerciseId],
    ['Exercise'],
    (orm) => readRow(orm, 'Exercise', exerciseId),
    { enabled: !!request },
  );
  if (!gym || isLoading) return undefined;

  const collarOnOffer = gym.collarWeight || MEET_COLLAR[gym.unit];
  const hasCollars = choices.hasCollars ?? gym.collarWeight > 0;
  const chosenBar = gym.bars.find(({ name }) => name === choices.barName);
  return {
    gym: { ...gym, collarWeight: hasCollars ? collarOnOffer : 0 },
    bar: chosenBar ?? (exercise && barFor(gym, exercise)) ?? everydayBar(gym),
    exerciseName: exercise?.name,
    collarOnOffer,
    chooseGym: ({ id }) => {
      setChoices({ gymId: id });
      request?.onChangeGym?.(id);
    },
    chooseBar: ({ name }) => {
      setChoices({ ...choices, barName: name });
      if (exercise?.barKind) void rememberBar(gym.id, exercise.id, name);
    },
    chooseCollars: (areOn) => setChoices({ ...choices, hasCollars: areOn }),
  };
}
