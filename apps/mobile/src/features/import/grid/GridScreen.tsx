import {
  readSheets,
  type ImportedDraft,
  type ReadOptions,
  type SheetMapping,
} from '@powerlog/shared/import';
import {
  NO_MAPPING,
  repeatsAcross,
  withMapping,
  type Review,
} from '@powerlog/shared/import-review';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  confirm,
  Field,
  IconButton,
  Notice,
  Screen,
  Segmented,
  Text,
  useLeaveGuard,
} from '@/components/ui';
import { space } from '@/theme';
import { titleOf, type Source } from '../pending';
import { describeFirst, sizeText } from '../words';
import { RawGrid } from './RawGrid';
import { ColumnRoleSheet, RowRoleSheet } from './RoleSheets';

const REPEATS = [
  { value: 'weeks', label: 'Weeks' },
  { value: 'days', label: 'Days' },
  { value: 'sets', label: 'Sets' },
] as const;

type GridScreenProps = {
  source: Source;
  options: ReadOptions;
  /** How the file has been read so far, if it has. */
  review?: Pick<Review, 'sheetsRead' | 'mappings'>;
  onUse(options: ReadOptions, result: ImportedDraft): void;
  onClose(): void;
};

/** The file as it is, where the lifter says what its columns and headings mean. */
export function GridScreen({
  source,
  options: given,
  review,
  onUse,
  onClose,
}: GridScreenProps): ReactNode {
  const { sheets } = source;
  const sheetsRead = review?.sheetsRead ?? [];
  const [options, setOptions] = useState(given);
  const [sheetName, setSheetName] = useState(sheetsRead[0]);
  const [asked, setAsked] = useState<{ about: 'column' | 'row'; index: number } | null>(null);
  // The tap shows at once, and its effect on the reading follows.
  const readWith = useDeferredValue(options, null as ReadOptions | null);
  const reading = useMemo(() => readWith && readSheets(sheets, readWith), [sheets, readWith]);

  const hasMarks = options.mappings !== given.mappings;
  const allowLeaving = useLeaveGuard(hasMarks);

  async function close(): Promise<void> {
    const question = {
      title: 'Discard your marks?',
      action: 'Discard',
      cancel: 'Keep marking',
      destructive: true,
    };
    if (!hasMarks || (await confirm(question))) onClose();
  }

  const sheet = sheets.find(({ name }) => name === sheetName) ?? sheets[0];
  if (!sheet) return null;
  const mapping = options.mappings?.[sheet.name] ?? review?.mappings[sheet.name] ?? NO_MAPPING;
  const remap = (changed: SheetMapping, names = [sheet.name]): void =>
    setOptions(withMapping(options, changed, names, sheetsRead));
  const siblings =
    sheetsRead.length > 0
      ? sheetsRead
      : sheets.filter(({ isHidden }) => !isHidden).map(({ name }) => name);
  const RoleSheet = asked?.about === 'column' ? ColumnRoleSheet : RowRoleSheet;
  const result = reading?.state === 'parsed' ? reading.result : null;

  return (
    <Screen
      title="Columns and headings"
      subtitle={titleOf(source)}
      width="dashboard"
      scrolls={false}
      leading={<IconButton icon="close" label="Close the grid" onPress={close} />}
      footer={
        <>
          <Notice
            tone={result ? 'done' : undefined}
            icon={result ? 'checkmark-circle' : undefined}
            message={
              result
                ? `${sizeText(result)}\n${describeFirst(result)}`
                : 'Nothing reads as training yet. Mark the exercise column, then its sets and reps.'
            }
          />
          <Button
            kind="primary"
            large
            label="Read it this way"
            disabled={!result || readWith !== options}
            onPress={() => {
              allowLeaving();
              if (result) onUse(options, result);
            }}
          />
        </>
      }
    >
      <Column gap="sm" style={styles.top}>
        <Text variant="label" tone="muted">
          Tap a column’s heading to say what it holds, or a row’s number where a week or day starts.
        </Text>
        {sheets.length > 1 && (
          <ChipRow>
            {sheets.map(({ name }) => (
              <Chip
                key={name}
                role="radio"
                label={name}
                selected={name === sheet.name}
                onPress={() => setSheetName(name)}
              />
            ))}
          </ChipRow>
        )}
        {repeatsAcross(mapping) && (
          <Field label="Columns that repeat to the right are">
            <Segmented
              label="Repeated columns"
              choices={REPEATS}
              value={mapping.repeatsAre ?? 'weeks'}
              onChange={(repeatsAre) => remap({ ...mapping, repeatsAre })}
            />
          </Field>
        )}
        {siblings.length > 1 &&
          siblings.some((name) => options.mappings?.[name]?.columns !== mapping.columns) &&
          options.mappings?.[sheet.name] && (
            <Button
              label={`Use these columns on ${siblings.length} sheets`}
              onPress={() => remap(mapping, [sheet.name, ...siblings])}
            />
          )}
      </Column>
      <RawGrid
        key={sheet.name}
        sheet={sheet}
        mapping={mapping}
        onColumn={(index) => setAsked({ about: 'column', index })}
        onRow={(index) => setAsked({ about: 'row', index })}
      />
      {asked && (
        <RoleSheet
          sheet={sheet}
          index={asked.index}
          mapping={mapping}
          onChange={remap}
          onClose={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: space.lg, paddingBottom: space.md } });
