import { useState, type ReactNode } from 'react';
import { Chip } from './Chip';
import { MenuSheet } from './MenuSheet';
import type { Choice } from './Segmented';

type ChoiceChipProps = {
  title: string;
  /** The choice that filters nothing out: "All divisions". */
  allLabel: string;
  choices: Choice<string>[];
  value: string | null;
  onChange(value: string | null): void;
};

/** A filter that keeps one value out of a list. */
export function ChoiceChip({
  title,
  allLabel,
  choices,
  value,
  onChange,
}: ChoiceChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value)?.label ?? value;
  return (
    <>
      <Chip
        label={chosen ?? title}
        spokenLabel={chosen ? `${title}: ${chosen}` : title}
        selected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={title}
          onClose={() => setIsOpen(false)}
          items={[{ value: null, label: allLabel }, ...choices].map((choice) => ({
            title: choice.label,
            selected: choice.value === value,
            onPress: () => onChange(choice.value),
          }))}
        />
      )}
    </>
  );
}
