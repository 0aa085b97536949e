import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { Inline } from './layout';
import type { Choice } from './Segmented';

export type RadioChipsProps<Value> = {
  /** For screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
};

/** One choice among more than fit on a line. */
export function RadioChips<Value>({
  label,
  choices,
  value,
  onChange,
}: RadioChipsProps<Value>): ReactNode {
  return (
    <Inline wrap role="radiogroup" aria-label={label} style={styles.chips}>
      {choices.map((choice, index) => (
        <Chip
          key={index}
          role="radio"
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Inline>
  );
}

// A chip's touch target already reaches past its pill.
const styles = StyleSheet.create({ chips: { rowGap: 0 } });
