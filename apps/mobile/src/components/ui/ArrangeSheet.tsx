import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';
import { size, space, themedStyles } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Inline } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Arrangeable = { key: string; title: string; detail?: string };

type ArrangeSheetProps<Item> = {
  title: string;
  items: Item[];
  /** Gets the new order when the sheet closes, by any way, if it changed. */
  onReorder(items: Item[]): void;
  onClose(): void;
};

export function ArrangeSheet<Item extends Arrangeable>({
  title,
  items,
  onReorder,
  onClose,
}: ArrangeSheetProps<Item>): ReactNode {
  const [order, setOrder] = useState(items);
  const move = (from: number, to: number): void =>
    setOrder((before) => reorderItems(before, from, to));

  function finish(): void {
    onClose();
    if (order.some((item, index) => item.key !== items[index]?.key)) onReorder(order);
  }

  return (
    <Sheet
      tall
      flush
      title={title}
      subtitle="Drag a handle, or use the arrows."
      onClose={finish}
      footer={<Button label="Done" kind="primary" onPress={finish} />}
    >
      <GestureHandlerRootView>
        <ReorderableList
          data={order}
          keyExtractor={(item) => item.key}
          onReorder={({ from, to }) => move(from, to)}
          renderItem={({ item, index }) => (
            <MovableRow
              item={item}
              isFirst={index === 0}
              isLast={index === order.length - 1}
              onMove={(by) => move(index, index + by)}
            />
          )}
        />
      </GestureHandlerRootView>
    </Sheet>
  );
}

type MovableRowProps = {
  item: Arrangeable;
  isFirst: boolean;
  isLast: boolean;
  onMove(by: number): void;
};

function MovableRow({ item, isFirst, isLast, onMove }: MovableRowProps): ReactNode {
  const styles = useStyles();
  const drag = useReorderableDrag();
  return (
    <Inline gap="xs" style={styles.row}>
      <Pressable
        testID={`drag ${item.title}`}
        accessible={false}
        tabIndex={-1}
        onPressIn={drag}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={24} />
      </Pressable>
      <Column gap="none" grow>
        <Text variant="strong">{item.title}</Text>
        {!!item.detail && (
          <Text variant="label" tone="muted" numberOfLines={1}>
            {item.detail}
          </Text>
        )}
      </Column>
      <IconButton
        icon="arrow-up"
        label={`Move ${item.title} up`}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${item.title} down`}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: size.row, paddingHorizontal: space.xs, backgroundColor: colors.raised },
  handle: { width: size.touch, height: size.row, alignItems: 'center', justifyContent: 'center' },
}));
