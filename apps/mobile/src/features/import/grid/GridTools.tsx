import type { SheetMapping } from '@powerlog/shared/import';
import { repeatsAcross } from '@powerlog/shared/import-review';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, Column, MenuSheet, Text } from '@/components/ui';
import { space } from '@/theme';

const REPEATS = ['weeks', 'days', 'sets'] as const;

type GridToolsProps = {
  sheetNames: string[];
  sheetName: string;
  mapping: SheetMapping;
  /** How many sheets could take these columns too. */
  sharesWith: number;
  onSheet(name: string): void;
  onChange(mapping: SheetMapping): void;
  onShare(): void;
};

/** One line of controls, which leaves a small phone's height to the grid. */
export function GridTools({
  sheetNames,
  sheetName,
  mapping,
  sharesWith,
  onSheet,
  onChange,
  onShare,
}: GridToolsProps): ReactNode {
  const [menu, setMenu] = useState<'sheet' | 'repeats' | null>(null);
  const { repeatsAre = 'weeks' } = mapping;
  return (
    <Column gap="xs" style={styles.tools}>
      <Text variant="label" tone="muted" maxFontSizeMultiplier={1.3}>
        Tap a column’s heading to say what it holds, or a row’s number where a week or day starts.
      </Text>
      <ChipRow>
        {sheetNames.length > 1 && (
          <Chip
            icon="layers-outline"
            label={sheetName}
            spokenLabel={`Sheet: ${sheetName}`}
            onPress={() => setMenu('sheet')}
          />
        )}
        {repeatsAcross(mapping) && (
          <Chip
            icon="arrow-forward"
            label={`Repeats as ${repeatsAre}`}
            onPress={() => setMenu('repeats')}
          />
        )}
        {sharesWith > 0 && (
          <Chip icon="copy-outline" label={`Use on ${sharesWith} sheets`} onPress={onShare} />
        )}
      </ChipRow>
      {menu === 'sheet' && (
        <MenuSheet
          title="Sheet"
          onClose={() => setMenu(null)}
          items={sheetNames.map((title) => ({
            title,
            selected: title === sheetName,
            onPress: () => onSheet(title),
          }))}
        />
      )}
      {menu === 'repeats' && (
        <MenuSheet
          title="Columns that repeat to the right"
          onClose={() => setMenu(null)}
          items={REPEATS.map((each) => ({
            title: `Further ${each}`,
            selected: each === repeatsAre,
            onPress: () => onChange({ ...mapping, repeatsAre: each }),
          }))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
