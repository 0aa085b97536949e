import {
  blockAt,
  dayAt,
  editDay,
  editExercise,
  editRow,
  exerciseAt,
  levelOf,
  markBlock,
  patchRow,
  placeLabel,
  rowAt,
  type DraftPlace,
  type ProgramDraft,
} from '@powerlog/shared/programs';
import { BLOCK_TYPES, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@powerlog/shared/vocabulary';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Chip,
  Field,
  Inline,
  RadioChips,
  Sheet,
  Stepper,
  TextField,
} from '@/components/ui';
import { BLOCK_TYPE_NAMES } from '../words';
import { everywhere, type Editor } from './editor-store';
import type { PanelProps } from './Panels';

type DetailsSheetProps<Values> = {
  title: string;
  editor: Editor;
  initial: Values;
  onChanged(changes: Partial<Values>): void;
  children(values: Values, set: (changes: Partial<Values>) => void): ReactNode;
};

/** Keeps what was typed however the sheet is closed; the grid then offers Undo. */
function DetailsSheet<Values>({
  title,
  editor,
  initial,
  onChanged,
  children,
}: DetailsSheetProps<Values>): ReactNode {
  const [changes, setChanges] = useState<Partial<Values>>({});
  function finish(): void {
    editor.close();
    if (Object.keys(changes).length > 0) onChanged(changes);
  }
  return (
    <Sheet
      title={title}
      onClose={finish}
      footer={<Button kind="primary" label="Done" onPress={finish} />}
    >
      {children({ ...initial, ...changes }, (more) => setChanges({ ...changes, ...more }))}
    </Sheet>
  );
}

type Details = { name?: string; note?: string; isWarmup?: boolean; stepOffset?: number };

function withDetails(draft: ProgramDraft, place: DraftPlace, changes: Details): ProgramDraft {
  const level = levelOf(place);
  if (level === 'row') return editRow(draft, place, (row) => patchRow(row, changes));
  if (level === 'exercise') return editExercise(draft, place, (was) => ({ ...was, ...changes }));
  return editDay(draft, place, (was) => ({ ...was, ...changes }));
}

export function PlaceDetails({ draft, place, editor }: PanelProps): ReactNode {
  const level = levelOf(place);
  return (
    <DetailsSheet<Details>
      title={placeLabel(draft, place)}
      editor={editor}
      initial={rowAt(draft, place)?.[0] ?? exerciseAt(draft, place) ?? dayAt(draft, place) ?? {}}
      onChanged={(changes) =>
        editor.change(place, {
          summary: `Changed in week ${place.week + 1}`,
          apply: (before, at) => withDetails(before, at, changes),
          suits: everywhere,
        })
      }
    >
      {({ name = '', note = '', isWarmup = false, stepOffset = 0 }, set) => (
        <>
          {level === 'day' && (
            <TextField
              label="Day name"
              value={name}
              maxLength={MAX_NAME_LENGTH}
              onChangeText={(text) => set({ name: text || undefined })}
            />
          )}
          <TextField
            label="Note"
            multiline
            value={note}
            maxLength={MAX_NOTE_LENGTH}
            onChangeText={(text) => set({ note: text || undefined })}
          />
          {level === 'row' && (
            <>
              <Inline>
                <Chip
                  role="checkbox"
                  label="Warm-up sets"
                  selected={isWarmup}
                  onPress={() => set({ isWarmup: !isWarmup })}
                />
              </Inline>
              <Field label="Steps above or below the percent" hint="A step is 2.5 kg or 5 lb.">
                <Stepper
                  label="steps"
                  value={stepOffset}
                  min={-20}
                  max={20}
                  onChange={(steps) => set({ stepOffset: steps || undefined })}
                />
              </Field>
            </>
          )}
        </>
      )}
    </DetailsSheet>
  );
}

export function BlockDetails({ draft, place, editor }: PanelProps): ReactNode {
  const { mark, firstWeek } = blockAt(draft, place.week);
  return (
    <DetailsSheet
      title="Block"
      editor={editor}
      initial={mark}
      onChanged={({ name, type }) =>
        editor.change(place, {
          summary: 'Block changed',
          apply: (before) =>
            markBlock(before, firstWeek, {
              ...mark,
              type: type ?? mark.type,
              name: name?.trim() || mark.name,
            }),
        })
      }
    >
      {({ name, type }, set) => (
        <>
          <TextField
            label="Block name"
            value={name}
            placeholder={mark.name}
            selectTextOnFocus
            maxLength={MAX_NAME_LENGTH}
            onChangeText={(text) => set({ name: text })}
          />
          <Field label="Type">
            <RadioChips
              label="Type"
              choices={BLOCK_TYPES.map((value) => ({ value, label: BLOCK_TYPE_NAMES[value] }))}
              value={type}
              onChange={(choice) => set({ type: choice })}
            />
          </Field>
        </>
      )}
    </DetailsSheet>
  );
}
