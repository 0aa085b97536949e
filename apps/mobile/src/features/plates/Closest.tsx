import { type Loading, plateText } from '@powerlog/shared/plates';
import { formatWeight, type Unit } from '@powerlog/shared/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Inline, Text } from '@/components/ui';
import { corner, space, themedStyles } from '@/theme';

type ClosestProps = { loading: Loading; gymUnit: Unit; unit: Unit; onPick(kg: number): void };

/** The ways out of a target that the plates cannot make. */
export function Closest({ loading, gymUnit, unit, onPick }: ClosestProps): ReactNode {
  const styles = useStyles();
  const { outcome, totalKg, aboveKg, missingPerSide } = loading;
  const drawn = formatWeight(totalKg, unit);
  if (outcome === 'met') return null;
  if (outcome === 'belowBar') {
    return (
      <Button
        icon="arrow-up"
        label={`Take the empty bar, ${drawn}`}
        onPress={() => onPick(totalKg)}
      />
    );
  }

  const above = aboveKg !== null && formatWeight(aboveKg, unit);
  return (
    <View style={styles.panel}>
      <Inline wrap role="status" style={styles.words}>
        <Text variant="figure" tone="warning">{`Closest: ${drawn}`}</Text>
        <Text variant="label">{`${plateText(missingPerSide)} ${gymUnit} per side is missing`}</Text>
      </Inline>
      <Inline>
        <Button
          icon="arrow-down"
          label={drawn}
          spokenLabel={`${drawn}, the closest below`}
          onPress={() => onPick(totalKg)}
          style={styles.half}
        />
        {above ? (
          <Button
            icon="arrow-up"
            label={above}
            spokenLabel={`${above}, the closest above`}
            onPress={() => onPick(aboveKg)}
            style={styles.half}
          />
        ) : (
          <Text variant="label" tone="muted" centered style={styles.half}>
            Every plate is on the bar
          </Text>
        )}
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    padding: space.md,
    gap: space.sm,
    borderRadius: corner.card,
    backgroundColor: colors.warningTint,
  },
  words: {
    justifyContent: 'space-between',
    alignItems: 'baseline',
    rowGap: 0,
    paddingHorizontal: space.xs,
  },
  half: { flex: 1 },
}));
