import { originsAt, originText, type Origin, type ProgramDraft } from '@powerlog/shared/programs';
import { counted } from '@powerlog/shared/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Inline, Text, Touchable } from '@/components/ui';
import { size, space, themedStyles } from '@/theme';
import { useEditor, useEditorState } from './editor-context';
import type { EditorState } from './editor-store';

export function sourceText(origins: Origin[]): string {
  return origins.map(originText).join(' · ');
}

function offerText({ last }: EditorState): string | null {
  if (last?.twins.length) return `Apply to ${counted(last.twins.length, 'other week')}`;
  return last?.unlike.length ? `Overwrite ${counted(last.unlike.length, 'other week')}` : null;
}

/** Lighter than the kit's button, since the bar appears on a keystroke. */
function BarButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={useStyles().button}>
      <Text variant="strong" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

/** Under the grid: where the selected value came from, and what can follow the last change. */
export function ChangeBar({ draft }: { draft: ProgramDraft }): ReactNode {
  const { editor } = useEditor();
  const styles = useStyles();
  const selection = useEditorState((state) => state.selection);
  const summary = useEditorState(({ last }) => last?.edit.summary);
  const offer = useEditorState(offerText);
  const source = selection && sourceText(originsAt(draft, selection.place));
  if (!source && !summary) return null;
  return (
    <View style={styles.bar}>
      {!!source && (
        <Text variant="label" tone="muted" numberOfLines={3} style={styles.source}>
          {source}
        </Text>
      )}
      {!!summary && (
        <Inline gap="none" wrap style={styles.change}>
          <Text role="status" variant="label" style={styles.summary}>
            {summary}
          </Text>
          <Inline gap="none" style={styles.actions}>
            {offer && <BarButton label={offer} onPress={editor.applyToTwins} />}
            <BarButton label="Undo" onPress={editor.undo} />
          </Inline>
        </Inline>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingLeft: space.lg,
    backgroundColor: colors.raised,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  source: { paddingVertical: space.sm, paddingRight: space.lg },
  change: { minHeight: size.touch, justifyContent: 'flex-end' },
  summary: { flexGrow: 1, paddingVertical: space.xs },
  button: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.lg },
  actions: { flexShrink: 1, flexWrap: 'wrap' },
}));
