import { useState, type ReactNode } from 'react';
import { Chip, ChipRow, MenuSheet } from '@/components/ui';
import type { Lift } from './queries';

const LIFTS_AT_HAND = 4;

type LiftPickerProps = { lifts: Lift[]; selected: Lift; onPick(id: string): void };

/** The main lifts are one tap away, and the rest two. */
export function LiftPicker({ lifts, selected, onPick }: LiftPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const first = lifts.slice(0, LIFTS_AT_HAND);
  const atHand = first.some(({ id }) => id === selected.id) ? first : [selected, ...first];
  return (
    <>
      <ChipRow>
        {lifts.length > LIFTS_AT_HAND && (
          <Chip
            icon="list"
            label="All"
            spokenLabel="All exercises"
            onPress={() => setIsOpen(true)}
          />
        )}
        {atHand.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === selected.id}
            onPress={() => onPick(id)}
          />
        ))}
      </ChipRow>
      {isOpen && (
        <MenuSheet
          title="Exercise"
          onClose={() => setIsOpen(false)}
          items={lifts.map(({ id, name }) => ({
            title: name,
            selected: id === selected.id,
            onPress: () => onPick(id),
          }))}
        />
      )}
    </>
  );
}
