import { originsAt, type Origin, type ProgramDraft } from '@powerlog/shared/programs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Inline, Text } from '@/components/ui';
import { size, space, themedStyles } from '@/theme';
import { counted } from '../words';
import { useEditor, useEditorState } from './editor-context';

export function sourceText(origins: Origin[]): string {
  return origins.map(({ place, text }) => `${place}: “${text}”`).join(' · ');
}

/** Under the grid: where the selected value came from, and what can follow the last change. */
export function ChangeBar({ draft }: { draft: ProgramDraft }): ReactNode {
  const { editor } = useEditor();
  const styles = useStyles();
  const selection = useEditorState((state) => state.selection);
  const summary = useEditorState(({ last }) => last?.edit.summary);
  const twins = useEditorState(({ last }) => last?.twins.length ?? 0);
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
            {twins > 0 && (
              <Button
                kind="quiet"
                label={`Apply to ${counted(twins, 'other week')}`}
                onPress={editor.applyToTwins}
              />
            )}
            <Button kind="quiet" label="Undo" onPress={editor.undo} />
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
  actions: { flexShrink: 1, flexWrap: 'wrap' },
}));
