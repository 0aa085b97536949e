import { fold, similarExercises } from '@powerlog/shared/exercises';
import {
  isUnconfirmedMatch,
  namesInUse,
  withChoices,
  type FileName,
  type Review,
} from '@powerlog/shared/import-review';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Chip,
  Column,
  Divider,
  Field,
  Icon,
  IconButton,
  Inline,
  ListRow,
  Sheet,
} from '@/components/ui';
import {
  describeTraits,
  ExercisePicker,
  TraitFields,
  useExercises,
  type Exercise,
} from '@/features/exercises';
import { space } from '@/theme';
import { changeReview } from '../pending';

const SUGGESTIONS = 3;

function choose(...choices: FileName[]): void {
  changeReview((review) => withChoices(review, choices));
}

function urgency(entry: FileName): number {
  return [isUnconfirmedMatch(entry), !entry.exerciseId, true].indexOf(true);
}

export function NamesSheet({ review, onClose }: { review: Review; onClose(): void }): ReactNode {
  const exercises = useExercises();
  // Sorted once, so that a row stays under the thumb when it is settled.
  const [order] = useState(() =>
    namesInUse(review)
      .sort((a, b) => urgency(a) - urgency(b))
      .map(({ spellings }) => spellings[0]),
  );
  const [opened, setOpened] = useState<string | null>(null);
  const [searching, setSearching] = useState<FileName | null>(null);
  if (!exercises) return null;

  const byFirstSpelling = new Map(review.names.map((entry) => [entry.spellings[0], entry]));
  const names = order.flatMap((spelling) => byFirstSpelling.get(spelling) ?? []);
  const unconfirmed = names.filter(isUnconfirmedMatch);

  const drawName = ({ item }: { item: FileName }): ReactElement => {
    const isOpen = item.name === opened;
    const match = exercises.find(({ id }) => id === item.exerciseId);
    return (
      <>
        <ListRow
          title={item.name}
          detail={
            match
              ? `${isUnconfirmedMatch(item) ? 'Probably' : 'Is'} ${match.name}`
              : describeTraits(item.traits, exercises)
          }
          trailing={
            <Inline>
              {!match && <Badge label="New" />}
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="faint" />
            </Inline>
          }
          control={
            isUnconfirmedMatch(item) && (
              <IconButton
                filled
                icon="checkmark"
                tone="warning"
                label={`Confirm ${item.name}`}
                onPress={() => choose(item)}
              />
            )
          }
          onPress={() => setOpened(isOpen ? null : item.name)}
        />
        {isOpen && (
          <NameChoice entry={item} exercises={exercises} onSearch={() => setSearching(item)} />
        )}
        <Divider />
      </>
    );
  };

  return (
    <>
      <Sheet
        tall
        flush
        title="Exercise names"
        subtitle="Settled once for the file, and remembered."
        onClose={onClose}
        footer={
          <Inline style={styles.footer}>
            {unconfirmed.length > 1 && (
              <Button
                kind="primary"
                label={`Confirm all ${unconfirmed.length}`}
                onPress={() => choose(...unconfirmed)}
                style={styles.action}
              />
            )}
            <Button label="Done" onPress={onClose} style={styles.action} />
          </Inline>
        }
      >
        <FlashList
          data={names}
          keyExtractor={({ spellings }) => spellings[0] ?? ''}
          renderItem={drawName}
        />
      </Sheet>
      {searching && (
        <ExercisePicker
          title={`“${searching.name}” is`}
          onPick={({ id }) => choose({ ...searching, exerciseId: id })}
          onClose={() => setSearching(null)}
        />
      )}
    </>
  );
}

type NameChoiceProps = { entry: FileName; exercises: Exercise[]; onSearch(): void };

function NameChoice({ entry, exercises, onSearch }: NameChoiceProps): ReactNode {
  const similar = similarExercises(entry.name, exercises)
    .filter(({ isArchived }) => !isArchived)
    .slice(0, SUGGESTIONS);
  const offered = new Set([...similar, ...exercises.filter(({ id }) => id === entry.exerciseId)]);
  const isTaken = exercises.some(({ name }) => fold(name) === fold(entry.name));
  return (
    <Column gap="md" style={styles.choice}>
      <Field label="Log it as">
        <Inline wrap style={styles.chips}>
          {!isTaken && (
            <Chip
              role="radio"
              label="A new exercise"
              selected={!entry.exerciseId}
              onPress={() => choose({ ...entry, exerciseId: null })}
            />
          )}
          {[...offered].map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              selected={id === entry.exerciseId}
              onPress={() => choose({ ...entry, exerciseId: id })}
            />
          ))}
          <Chip
            icon="search"
            label="Another"
            spokenLabel="Find another exercise"
            onPress={onSearch}
          />
        </Inline>
      </Field>
      {!entry.exerciseId && (
        <TraitFields
          traits={entry.traits}
          others={exercises}
          onChange={(traits) => choose({ ...entry, traits })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  chips: { rowGap: 0 },
  footer: { marginTop: space.sm },
  action: { flexGrow: 1 },
});
