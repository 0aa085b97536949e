import { formatBarWeight, plateText } from '@powerlog/shared/plates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Inline, Section } from '@/components/ui';
import type { Setup } from './use-setup';

export function EquipmentChips({ setup }: { setup: Setup }): ReactNode {
  const { gym, bar: chosen, collarOnOffer, chooseBar, chooseCollars } = setup;
  const hasCollars = gym.collarWeight > 0;
  return (
    <>
      <Section title="Bar">
        <Inline wrap role="radiogroup" aria-label="Bar" style={styles.chips}>
          {gym.bars.map((bar) => (
            <Chip
              key={bar.name}
              role="radio"
              label={`${bar.name} · ${formatBarWeight(gym, bar)}`}
              selected={bar === chosen}
              onPress={() => chooseBar(bar)}
            />
          ))}
        </Inline>
      </Section>
      <Section title="Collars">
        <Inline wrap role="radiogroup" aria-label="Collars" style={styles.chips}>
          <Chip
            role="radio"
            label="No collars"
            selected={!hasCollars}
            onPress={() => chooseCollars(false)}
          />
          <Chip
            role="radio"
            label={`Collars · ${plateText(collarOnOffer)} ${gym.unit} each`}
            selected={hasCollars}
            onPress={() => chooseCollars(true)}
          />
        </Inline>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
