import type { Bar } from '@powerlog/shared/entities';
import {
  describeChangeOver,
  describeSide,
  type Equipment,
  warmUpRamp,
} from '@powerlog/shared/plates';
import { formatWeight, type Unit } from '@powerlog/shared/units';
import { memo, type ReactNode } from 'react';
import { Button, goBack, ListRow, RowGroup, Section, useOncePaused } from '@/components/ui';
import { SmallDiagram } from '@/features/diagram';
import type { PlateRequest } from './request';

type RampProps = {
  workKg: number;
  previousKg: readonly number[];
  gym: Equipment;
  bar: Bar;
  unit: Unit;
  onAdd: PlateRequest['onAddWarmups'];
};

const TYPING_PAUSE_MS = 250;

/** The ramp is a search, so it waits for a pause in typing and never delays the plates. */
export function WarmUps({ workKg, ...rest }: RampProps): ReactNode {
  const settledKg = useOncePaused(workKg, TYPING_PAUSE_MS, 0);
  return <Ramp workKg={settledKg} {...rest} />;
}

const Ramp = memo(function Ramp({
  workKg,
  previousKg,
  gym,
  bar,
  unit,
  onAdd,
}: RampProps): ReactNode {
  const ramp = warmUpRamp(workKg, previousKg, gym, bar);
  if (ramp.length === 0) return null;
  const add = (): void => {
    onAdd?.(ramp.map(({ weight, reps }) => ({ weight, reps })));
    goBack();
  };
  return (
    <Section title={`Warm-up to ${formatWeight(workKg, unit)}`}>
      <RowGroup>
        {ramp.map(({ weight, reps, loading }) => (
          <ListRow
            key={weight}
            title={`${formatWeight(weight, unit)} × ${reps}`}
            detail={
              loading.changeOver
                ? describeChangeOver(loading.changeOver)
                : describeSide(loading, gym)
            }
            trailing={<SmallDiagram stack={loading} gym={gym} bar={bar} />}
          />
        ))}
      </RowGroup>
      {onAdd && <Button icon="add" label="Add as warm-up sets" onPress={add} />}
    </Section>
  );
});
