import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Inline } from './layout';
import { Text } from './Text';

type StepperProps = {
  /** Names the buttons: "Decrease rest time". */
  label: string;
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
  /** What stands between the buttons, when that is not the plain number. */
  children?: ReactNode;
};

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  children,
}: StepperProps): ReactNode {
  return (
    <Inline gap="xs">
      <IconButton
        filled
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      {children ?? (
        <Text variant="figure" centered aria-live="polite" style={styles.value}>
          {value}
        </Text>
      )}
      <IconButton
        filled
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 40 } });
