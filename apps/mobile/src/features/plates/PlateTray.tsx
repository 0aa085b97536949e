import { platesInStock, plateText, type Equipment } from '@powerlog/shared/plates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Inline, Text, Touchable } from '@/components/ui';
import { PlateFace } from '@/features/diagram';
import { space } from '@/theme';

type PlateTrayProps = { gym: Equipment; perSide: number[]; onChange(perSide: number[]): void };

const MOST_COLUMNS = 5;

/** The gym's plates. A tap puts one on each side, for as long as there are pairs. */
export function PlateTray({ gym, perSide, onChange }: PlateTrayProps): ReactNode {
  const inStock = platesInStock(gym);
  const columns = Math.ceil(inStock.length / Math.ceil(inStock.length / MOST_COLUMNS));
  const isEmpty = perSide.length === 0;
  return (
    <Column>
      <Text variant="label" tone="muted" centered>
        {inStock.length > 0 ? 'Tap a plate to put one on each side' : 'This gym has no plates yet'}
      </Text>
      <Inline wrap gap="none" style={styles.tray}>
        {inStock.map((plate) => {
          const left = plate.pairs - perSide.filter((weight) => weight === plate.weight).length;
          const stock = left > 0 ? `${left} left` : 'None left';
          return (
            <Touchable
              key={plate.weight}
              aria-label={`Load ${plateText(plate.weight)} ${gym.unit}, ${stock}`}
              disabled={left <= 0}
              onPress={() => onChange([...perSide, plate.weight])}
              style={[styles.plate, { width: `${Math.floor(100 / columns)}%` }]}
            >
              <PlateFace plate={plate} unit={gym.unit} size={columns < MOST_COLUMNS ? 66 : 56} />
              <Text variant="caption" tone="muted">
                {stock}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
      <Inline>
        <Button
          icon="arrow-undo"
          label="Take off"
          spokenLabel="Take off the outer plate"
          disabled={isEmpty}
          onPress={() => onChange(perSide.slice(0, -1))}
          style={styles.half}
        />
        <Button
          label="Strip the bar"
          disabled={isEmpty}
          onPress={() => onChange([])}
          style={styles.half}
        />
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  tray: { justifyContent: 'center', rowGap: space.sm },
  plate: { alignItems: 'center' },
  half: { flex: 1 },
});
