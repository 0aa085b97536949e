import {
  isUnconfirmedMatch,
  maxesOnOffer,
  namesInUse,
  setsIn,
  withUnit,
  type Review,
} from '@powerlog/shared/import-review';
import { listDoubts } from '@powerlog/shared/programs';
import { formatWeight, UNITS } from '@powerlog/shared/units';
import { MAX_NAME_LENGTH } from '@powerlog/shared/vocabulary';
import type { ReactNode } from 'react';
import {
  Chip,
  ChipRow,
  Column,
  IconButton,
  ListRow,
  Notice,
  RowGroup,
  Section,
  Segmented,
  SwitchRow,
  TextField,
} from '@/components/ui';
import { useExercises } from '@/features/exercises';
import { counted } from '@/features/programs';
import { readAgain } from '../commands';
import { changeReview, usePending, type Pending } from '../pending';
import { sizeText } from '../words';

export type Panel = 'guesses' | 'unread' | 'names' | 'parts' | 'grid';

type SummaryProps = { pending: Pending; onOpen(panel: Panel): void };

const LOAD_SOURCES = [
  { value: 'maxes', label: 'Loads from my maxes' },
  { value: 'file', label: 'Loads from the file' },
] as const;

function update(changes: Partial<Review>): void {
  changeReview((review) => ({ ...review, ...changes }));
}

/** What stands above the grid: the name, what needs a look, and the switches for the whole file. */
export function Summary({ pending, onOpen }: SummaryProps): ReactNode {
  return (
    <Column gap="lg">
      <NameField hint={sizeText(pending.review.draft)} />
      <Findings pending={pending} onOpen={onOpen} />
      <Switches pending={pending} onOpen={onOpen} />
    </Column>
  );
}

function NameField({ hint }: { hint: string }): ReactNode {
  return (
    <TextField
      label="Program name"
      hideLabel
      placeholder="Program name"
      hint={hint}
      maxLength={MAX_NAME_LENGTH}
      value={usePending()?.review.draft.name ?? ''}
      onChangeText={(name) =>
        changeReview((review) => ({ ...review, draft: { ...review.draft, name } }))
      }
    />
  );
}

function Findings({ pending: { review }, onOpen }: SummaryProps): ReactNode {
  const { doubts, unread } = review;
  const guesses = listDoubts(review.draft).length;
  const names = namesInUse(review);
  const toConfirm = names.filter(isUnconfirmedMatch).length;
  const created = names.filter(({ exerciseId }) => !exerciseId).length;
  const needsLook = doubts.length + guesses + unread.length + toConfirm > 0;
  const namesDetail = [
    toConfirm > 0 && `${toConfirm} to confirm`,
    created > 0 && `${created} new`,
  ].filter(Boolean);
  return (
    <Section title={needsLook ? 'Needs a look' : 'Read with no guesses'}>
      {doubts.map((doubt) => (
        <Notice
          key={doubt}
          tone="warning"
          message={doubt}
          action={
            <IconButton
              icon="checkmark"
              label="Looks right"
              onPress={() => update({ doubts: doubts.filter((other) => other !== doubt) })}
            />
          }
        />
      ))}
      <RowGroup>
        {guesses > 0 && (
          <ListRow
            icon="help"
            tone="warning"
            title={`${counted(guesses, 'value')} guessed`}
            onPress={() => onOpen('guesses')}
          />
        )}
        {unread.length > 0 && (
          <ListRow
            icon="eye-off-outline"
            tone="warning"
            title={`${counted(unread.length, 'line')} not read`}
            onPress={() => onOpen('unread')}
          />
        )}
        <ListRow
          icon="barbell-outline"
          tone={toConfirm > 0 ? 'warning' : undefined}
          title={counted(names.length, 'exercise name')}
          detail={namesDetail.join(' · ') || 'All in your list'}
          onPress={() => onOpen('names')}
        />
      </RowGroup>
    </Section>
  );
}

function Switches({ pending, onOpen }: SummaryProps): ReactNode {
  const { source, review } = pending;
  const { unit = 'kg' } = review.draft;
  const loaded = setsIn(review.draft).filter((set) => set.targetLoad !== undefined);
  const { kind, lifts } = maxesOnOffer(review, useExercises() ?? []);
  const { swapSetsAndReps = false } = review.options;
  return (
    <Section title="The whole file">
      {loaded.some((set) => set.targetPercent !== undefined) && (
        <Segmented
          label="Where a set has a percent and a load"
          choices={LOAD_SOURCES}
          value={review.loadSource}
          onChange={(loadSource) => update({ loadSource })}
        />
      )}
      {lifts.length > 0 && (
        <RowGroup>
          <SwitchRow
            title={`Use its ${kind === 'trainingMax' ? 'training maxes' : '1RMs'}`}
            detail={lifts.map(({ name, kg }) => `${name} ${formatWeight(kg, unit)}`).join(' · ')}
            isOn={review.takesMaxes}
            onChange={(takesMaxes) => update({ takesMaxes })}
          />
        </RowGroup>
      )}
      <ChipRow>
        {source.sheets.length + review.programs.length > 2 && (
          <Chip
            icon="layers-outline"
            label={
              review.programs.length > 1
                ? `Program ${review.program + 1} of ${review.programs.length}`
                : `${review.sheetsRead.length} of ${source.sheets.length} sheets`
            }
            onPress={() => onOpen('parts')}
          />
        )}
        {loaded.length + lifts.length > 0 &&
          UNITS.map((each) => (
            <Chip
              key={each}
              role="radio"
              label={each}
              spokenLabel={`Loads are in ${each}`}
              selected={each === unit}
              onPress={() => changeReview((now) => withUnit(now, each))}
            />
          ))}
        <Chip
          icon="grid-outline"
          label="Columns"
          spokenLabel="Columns and headings"
          onPress={() => onOpen('grid')}
        />
        <Chip
          role="checkbox"
          icon="swap-horizontal"
          label="Swap sets and reps"
          selected={swapSetsAndReps}
          onPress={() => readAgain(pending, { swapSetsAndReps: !swapSetsAndReps })}
        />
      </ChipRow>
    </Section>
  );
}
