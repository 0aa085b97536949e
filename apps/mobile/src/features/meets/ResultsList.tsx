import {
  divisionsOf,
  ENTRY_SORTS,
  mergePerformances,
  rankEntries,
  varyingTraits,
  weightClassesOf,
  type EntryQuery,
  type EntrySort,
  type Performance,
} from '@powerlog/shared/meets';
import { dotted } from '@powerlog/shared/wording';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  ChipRow,
  ChoiceChip,
  Column,
  Divider,
  EmptyState,
  Segmented,
  Text,
  Touchable,
} from '@/components/ui';
import { usePreferences } from '@/features/preferences';
import { size, space } from '@/theme';
import { useEntries } from './meet-queries';
import { Awaited, Credit, OfflineNotice } from './Notices';
import { classText, liftText, placingWords, scoreText, SORT_NAMES, traitText } from './wording';

const SORTS = ENTRY_SORTS.map((value) => ({ value, label: SORT_NAMES[value] }));

export function ResultsList({ meetId }: { meetId: string }): ReactNode {
  const shown = useEntries(meetId);
  const [query, setQuery] = useState<EntryQuery>({ sort: 'total' });
  if (!shown.data) return <Awaited shown={shown} failure="The results did not load" />;

  const { division, weightClass, sort } = query;
  const ranked = rankEntries(shown.data, query);
  const traits = varyingTraits(ranked);
  // Each filter offers only what the other leaves, so no choice leads to an empty list.
  const divisions = divisionsOf(rankEntries(shown.data, { sort, weightClass }));
  const classes = weightClassesOf(rankEntries(shown.data, { sort, division }));
  const detailOf = (performance: Performance): string =>
    dotted(
      ...traits.map((trait) => traitText(performance.entry, trait)),
      classText(performance.entry.weightClass),
      ...placingWords(performance),
    );

  return (
    <>
      <Column gap="sm" style={styles.controls}>
        <Segmented
          label="Sort by"
          choices={SORTS}
          value={sort}
          onChange={(value) => setQuery({ ...query, sort: value })}
        />
        <ChipRow>
          <ChoiceChip
            title="Division"
            allLabel="All divisions"
            choices={divisions.map((name) => ({ value: name, label: name }))}
            value={division ?? null}
            onChange={(value) => setQuery({ ...query, division: value ?? undefined })}
          />
          <ChoiceChip
            title="Weight class"
            allLabel="All classes"
            choices={classes.map((name) => ({ value: name, label: classText(name) }))}
            value={weightClass ?? null}
            onChange={(value) => setQuery({ ...query, weightClass: value ?? undefined })}
          />
        </ChipRow>
        <OfflineNotice shown={shown} />
      </Column>
      <FlashList
        key={JSON.stringify(query)}
        data={mergePerformances(ranked)}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item, index }) => (
          <LifterRow performance={item} rank={index + 1} sort={sort} detail={detailOf(item)} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title="No lifters"
            message="Try another division or class."
          />
        }
        ListFooterComponent={Credit}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

type LifterRowProps = { performance: Performance; rank: number; sort: EntrySort; detail: string };

function LifterRow({ performance: { entry }, rank, sort, detail }: LifterRowProps): ReactNode {
  const { unit } = usePreferences();
  const total = `${liftText(entry.total, unit)}${entry.total === null ? '' : ` ${unit}`}`;
  const figure = sort === 'total' ? total : scoreText(entry[sort]);
  const aside =
    sort === 'total'
      ? entry.dots !== null && `${scoreText(entry.dots)} DOTS`
      : entry.total !== null && total;
  const isRanked = entry[sort] !== null;
  return (
    <Touchable
      feedback="fill"
      aria-label={[isRanked && rank, entry.lifterName, detail, figure, aside]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        router.push(`/meet/${encodeURIComponent(entry.meetId)}/${encodeURIComponent(entry.id)}`)
      }
      style={styles.row}
    >
      <Text variant="labelStrong" tone="muted" style={styles.rank}>
        {isRanked ? rank : ''}
      </Text>
      <Column gap="none" grow>
        <Text variant="strong">{entry.lifterName}</Text>
        <Text variant="label" tone="muted">
          {detail}
        </Text>
      </Column>
      <Column gap="none" style={styles.figures}>
        <Text variant="figure" maxFontSizeMultiplier={1.4}>
          {figure}
        </Text>
        {aside && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
            {aside}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  list: { paddingBottom: space.huge },
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  rank: { minWidth: space.xxl },
  figures: { alignItems: 'flex-end' },
});
