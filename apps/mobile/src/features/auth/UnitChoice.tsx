import { UNITS, type Unit } from '@powerlog/shared/units';
import type { ReactNode } from 'react';
import { Column, Inline, Text, Touchable } from '@/components/ui';
import { corner, space, themedStyles } from '@/theme';
import { BrandPage } from './BrandPage';

const UNIT_NAMES: Record<Unit, string> = { kg: 'Kilograms', lb: 'Pounds' };

export function UnitChoice({ onChoose }: { onChoose(unit: Unit): void }): ReactNode {
  const styles = useStyles();
  return (
    <BrandPage
      title="Powerlog"
      message="Bring your program, log every set, and see what to load. It all works offline."
    >
      <Column>
        <Text variant="heading">Which unit do you lift in?</Text>
        <Inline gap="md">
          {UNITS.map((unit) => (
            <Touchable key={unit} onPress={() => onChoose(unit)} style={styles.choice}>
              <Text variant="display" tone="accent">
                {unit}
              </Text>
              <Text tone="muted">{UNIT_NAMES[unit]}</Text>
            </Touchable>
          ))}
        </Inline>
        <Text variant="label" tone="faint">
          You can change this in Settings.
        </Text>
      </Column>
    </BrandPage>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xxl,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
}));
