import type { Bar } from '@powerlog/shared/entities';
import { planLoading, type Stack, stackKg } from '@powerlog/shared/plates';
import { formatWeight, MAX_WEIGHT_KG } from '@powerlog/shared/units';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Button, Column, goBack, Screen, Segmented } from '@/components/ui';
import { Closest } from './Closest';
import { EquipmentChips } from './EquipmentChips';
import { LoadedBar, SideReadout, TotalReadout } from './LoadedBar';
import { PlateTray } from './PlateTray';
import type { PlateRequest } from './request';
import { TargetField } from './TargetField';
import type { Setup } from './use-setup';
import { useTarget } from './use-target';
import { WarmUps } from './WarmUps';

type CalculatorProps = {
  frame: ComponentProps<typeof Screen>;
  setup: Setup;
  bar: Bar;
  request: PlateRequest | null;
};

const DIRECTIONS = [
  { value: false, label: 'Weight to plates' },
  { value: true, label: 'Plates to weight' },
];
const NO_SETS: readonly number[] = [];

export function Calculator({ frame, setup, bar, request }: CalculatorProps): ReactNode {
  const { gym } = setup;
  const previousKg = request?.previousKg ?? NO_SETS;
  const target = useTarget(request?.weightKg ?? null, gym.unit);
  // The plates tapped on, and the gym that they belong to. Null while a weight is being solved.
  const [tapped, setTapped] = useState<{ gymId: string; perSide: number[] } | null>(null);

  const loading = target.kg === null ? null : planLoading(target.kg, previousKg, gym, bar);
  const tappedOn = tapped && (tapped.gymId === gym.id ? tapped.perSide : []);
  const stack: Stack = tappedOn
    ? { perSide: tappedOn, hasCollars: gym.collarWeight > 0 && tappedOn.length > 0 }
    : (loading ?? { perSide: [], hasCollars: false });
  const totalKg = stackKg(stack, gym, bar);
  const isUsable =
    totalKg <= MAX_WEIGHT_KG && (!!tapped || (!!loading && loading.outcome !== 'belowBar'));

  const tap = (perSide: number[]): void => setTapped({ gymId: gym.id, perSide });
  const turn = (toTapping: boolean): void => {
    if (toTapping) return tap(stack.perSide);
    if (tappedOn?.length && isUsable) target.set(totalKg);
    setTapped(null);
  };
  const footer = request && (
    <Button
      kind="primary"
      large
      label={
        isUsable ? `Use this weight · ${formatWeight(totalKg, target.unit)}` : 'Use this weight'
      }
      disabled={!isUsable}
      onPress={() => {
        request.onUseWeight(totalKg);
        goBack();
      }}
    />
  );

  return (
    <Screen {...frame} footer={footer}>
      <Column>
        <Segmented label="Direction" choices={DIRECTIONS} value={!!tapped} onChange={turn} />
        {!tapped && <TargetField target={target} gym={gym} bar={bar} />}
        <LoadedBar stack={stack} gym={gym} bar={bar}>
          {tapped ? (
            <TotalReadout kg={totalKg} unit={gym.unit} />
          ) : (
            <SideReadout loading={loading} unit={gym.unit} />
          )}
        </LoadedBar>
        {tappedOn && <PlateTray gym={gym} perSide={tappedOn} onChange={tap} />}
        {!tapped && loading && (
          <Closest loading={loading} gymUnit={gym.unit} unit={target.unit} onPick={target.set} />
        )}
      </Column>
      <EquipmentChips setup={setup} />
      {!tapped && (
        <WarmUps
          workKg={isUsable ? totalKg : 0}
          previousKg={previousKg}
          gym={gym}
          bar={bar}
          unit={target.unit}
          onAdd={request?.onAddWarmups}
        />
      )}
    </Screen>
  );
}
