import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, confirmDiscard, Inline, Sheet } from '@/components/ui';

type ItemSheetProps = {
  title: string;
  saveLabel: string;
  hasTyping: boolean;
  onSave(): void;
  /** Left out for an item that is not stored yet. */
  onRemove?(): void;
  onClose(): void;
  children: ReactNode;
};

/** The sheet that edits one bar or plate size. It asks before dropping what was typed. */
export function ItemSheet({
  saveLabel,
  hasTyping,
  onSave,
  onRemove,
  onClose,
  ...sheet
}: ItemSheetProps): ReactNode {
  const close = async (): Promise<void> => {
    if (!hasTyping || (await confirmDiscard('Discard what you typed?'))) onClose();
  };
  return (
    <Sheet
      {...sheet}
      onClose={() => void close()}
      footer={
        <Inline>
          {onRemove && <Button kind="danger" label="Remove" onPress={onRemove} />}
          <Button kind="primary" label={saveLabel} onPress={onSave} style={styles.save} />
        </Inline>
      }
    />
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
