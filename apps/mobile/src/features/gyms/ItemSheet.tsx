import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, confirm, Inline, Sheet } from '@/components/ui';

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
  // A sheet that was dragged away is already gone, so it stays away while the question is up.
  const [isAsking, setIsAsking] = useState(false);
  const close = async (): Promise<void> => {
    if (!hasTyping) return onClose();
    setIsAsking(true);
    const discards = await confirm({
      title: 'Discard what you typed?',
      action: 'Discard',
      cancel: 'Keep editing',
      destructive: true,
    });
    if (discards) onClose();
    else setIsAsking(false);
  };
  if (isAsking) return null;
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
