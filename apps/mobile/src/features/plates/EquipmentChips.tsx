import { formatBarWeight, plateText } from '@powerlog/shared/plates';
import type { ReactNode } from 'react';
import { RadioChips, Section } from '@/components/ui';
import type { Setup } from './use-setup';

export function EquipmentChips({ setup }: { setup: Setup }): ReactNode {
  const { gym, bar: chosen, collarOnOffer, chooseBar, chooseCollars } = setup;

  return (
    <>
      <Section title="Bar">
        <RadioChips
          label="Bar"
          choices={gym.bars.map((bar) => ({
            value: bar,
            label: `${bar.name} · ${formatBarWeight(gym, bar)}`,
          }))}
          value={chosen ?? undefined}
          onChange={chooseBar}
        />
      </Section>
      <Section title="Collars">
        <RadioChips
          label="Collars"
          choices={[
            { value: false, label: 'No collars' },
            { value: true, label: `Collars · ${plateText(collarOnOffer)} ${gym.unit} each` },
          ]}
          value={gym.collarWeight > 0}
          onChange={chooseCollars}
        />
      </Section>
    </>
  );
}
