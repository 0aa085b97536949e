import { MAX_FIELD_LENGTH, type Field } from '@powerlog/shared/workout';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { corner, size, themedStyles, typography, useColors } from '@/theme';
import { closeEntry, openField, stepField, typeText } from '../commands/entry';
import { submitEntry } from '../commands/sets';
import { useLog, type Entry } from '../log/state';
import { ColumnsContext } from './columns';

type SetCellProps = {
  setId: string;
  field: Field;
  label: string;
  text: string;
  placeholder: string;
  look: 'open' | 'logged' | 'skipped';
  /** Given while the keypad is on this cell. */
  entry: Entry | null;
  isRefused: boolean;
};

/** A real input, for hardware keyboards and screen readers, that never calls up the soft keyboard. */
export function SetCell({
  setId,
  field,
  label,
  text,
  placeholder,
  look,
  entry,
  isRefused,
}: SetCellProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const columns = use(ColumnsContext);
  const log = useLog();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    const hasFocus = input.current?.isFocused();
    if (entry && !hasFocus) input.current?.focus();
    if (!entry && hasFocus) input.current?.blur();
  }, [entry]);

  // The first key replaces the value. The web's own selectTextOnFocus comes late, and would select
  // a digit already typed; the second try here is for a click, which places its caret after focus.
  useEffect(() => {
    if (Platform.OS !== 'web' || entry?.typed !== null) return;
    const select = (): void => (input.current as unknown as HTMLInputElement | null)?.select();
    select();
    const timer = setTimeout(select);
    return () => clearTimeout(timer);
  }, [entry]);

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent;
    if (key === 'Escape') closeEntry(log);
    if (key !== 'ArrowUp' && key !== 'ArrowDown') return;
    event.preventDefault();
    stepField(log, key === 'ArrowUp' ? 1 : -1);
  }

  return (
    <TextInput
      ref={input}
      aria-label={label}
      aria-invalid={isRefused}
      value={text}
      placeholder={placeholder}
      placeholderTextColor={colors.faint}
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_FIELD_LENGTH}
      selectTextOnFocus={Platform.OS !== 'web'}
      contextMenuHidden
      // On Android a centred single-line input swallows the drag that should scroll the table.
      multiline={Platform.OS === 'android'}
      submitBehavior="submit"
      blurOnSubmit={false}
      onFocus={() => openField(log, setId, field)}
      onChangeText={(typed) => typeText(log, setId, field, typed)}
      onKeyPress={onKeyPress}
      onSubmitEditing={() => submitEntry(log)}
      style={[
        styles.cell,
        field === 'weight' ? columns.weight : columns.other,
        styles[look],
        entry && styles.focused,
        isRefused && styles.refused,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    ...typography.figure,
    lineHeight: undefined,
    minHeight: size.touch,
    padding: 0,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: corner.cell,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlign: 'center',
    textAlignVertical: 'center',
    color: colors.text,
  },
  open: { backgroundColor: colors.fill },
  logged: {},
  skipped: { color: colors.faint, textDecorationLine: 'line-through' },
  focused: { borderColor: colors.accent, backgroundColor: colors.fill },
  refused: { borderColor: colors.danger },
}));
