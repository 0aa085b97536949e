import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export type MenuItem = ListRowProps & { onPress(): void };

type MenuSheetProps = Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> & {
  /** False items are left out. With `selected` on each, the menu is a choice. */
  items: (MenuItem | false)[];
};

/** Closes itself, then does what was chosen. */
export function MenuSheet({ items, ...sheet }: MenuSheetProps): ReactNode {
  return (
    <Sheet flush {...sheet}>
      {items.map(
        (item, index) =>
          item && (
            <ListRow
              key={index}
              trailing={null}
              {...item}
              onPress={() => {
                sheet.onClose();
                item.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
