import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, size, space, themedStyles } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Choice<Value> = { value: Value; label: string };

type SegmentedProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
};

export function Segmented<Value>({
  label,
  choices,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => (
        <Touchable
          key={choice.label}
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={[styles.segment, choice.value === value && styles.selected]}
        >
          <Text variant="labelStrong" tone={choice.value === value ? 'text' : 'muted'} centered>
            {choice.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: corner.control, backgroundColor: colors.fill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corner.control,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  selected: { backgroundColor: colors.thumb },
}));
