import { MAX_NOTE_LENGTH } from '@powerlog/shared/vocabulary';
import { useState, type ReactNode } from 'react';
import { Button, Sheet, TextField } from '@/components/ui';

type NoteSheetProps = {
  title: string;
  hint?: string;
  note: string;
  /** Gives false when the note was not stored, which keeps the sheet open. */
  onSave(note: string): Promise<boolean> | void;
  onClose(): void;
  /** Further fields, above the note. */
  children?: ReactNode;
};

/** Saves however it is closed, so a stray tap outside loses no text. */
export function NoteSheet({
  title,
  hint,
  note,
  onSave,
  onClose,
  children,
}: NoteSheetProps): ReactNode {
  const [text, setText] = useState(note);

  async function finish(): Promise<void> {
    if ((await onSave(text.trim())) !== false) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={finish}
      footer={<Button kind="primary" label="Done" onPress={finish} />}
    >
      {children}
      <TextField
        label="Note"
        hint={hint}
        value={text}
        onChangeText={setText}
        multiline
        numberOfLines={3}
        maxLength={MAX_NOTE_LENGTH}
        autoFocus={!children}
      />
    </Sheet>
  );
}
