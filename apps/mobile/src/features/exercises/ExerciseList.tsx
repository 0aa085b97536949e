import { fold, searchExercises } from '@powerlog/shared/exercises';
import { MAX_NAME_LENGTH } from '@powerlog/shared/vocabulary';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, ListRow, SearchField } from '@/components/ui';
import { space } from '@/theme';
import type { Exercise } from './exercise-data';
import { describeTraits } from './words';

type ExerciseListProps = {
  exercises: readonly Exercise[];
  onChoose(exercise: Exercise): void;
  /** Offers to create what was typed. */
  onCreate?(name: string): void;
};

/** A search field over a list that fills its parent. Archived exercises come last. */
export function ExerciseList({ exercises, onChoose, onCreate }: ExerciseListProps): ReactNode {
  const [query, setQuery] = useState('');
  const { bottom } = useSafeAreaInsets();
  const typed = query.trim();
  const found = searchExercises(typed, exercises).sort(
    (a, b) => Number(a.isArchived) - Number(b.isArchived),
  );
  const isNewName = typed !== '' && !exercises.some(({ name }) => fold(name) === fold(typed));

  function takeFirst(): void {
    if (!typed) return;
    if (found[0]) onChoose(found[0]);
    else onCreate?.(typed);
  }

  return (
    <>
      <SearchField
        label="Search exercises"
        value={query}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setQuery}
        onSubmitEditing={takeFirst}
        style={styles.search}
      />
      <FlashList
        data={found}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: space.xxxl + bottom }}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            detail={describeTraits(item)}
            trailing={item.isArchived ? <Badge label="Archived" /> : null}
            onPress={() => onChoose(item)}
          />
        )}
        ListFooterComponent={
          isNewName && onCreate ? (
            <ListRow
              icon="add"
              tone="accent"
              title={`Create “${typed}”`}
              detail={found.length === 0 ? 'No exercise has that name yet' : undefined}
              onPress={() => onCreate(typed)}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
});
