import { splitRuns } from '../lists';
import type { DraftWeek, ProgramDraft } from './draft';
import { editWeek, inOrder } from './edits';

type BlockMark = NonNullable<DraftWeek['block']>;
export type DraftBlock = { mark: BlockMark; firstWeek: number; weeks: DraftWeek[] };

export function numberedBlock(number: number): BlockMark {
  return { name: `Block ${number}`, type: 'custom' };
}

/** Weeks before the first mark form a block too. */
export function blocksOf(draft: ProgramDraft): DraftBlock[] {
  let weeksSoFar = 0;
  return splitRuns(draft.weeks, (week) => !week.block).map((weeks) => {
    const firstWeek = weeksSoFar;
    weeksSoFar += weeks.length;
    return { mark: weeks[0].block ?? numberedBlock(1), firstWeek, weeks };
  });
}

export function blockAt(draft: ProgramDraft, week: number): DraftBlock {
  const begun = blocksOf(draft).filter(({ firstWeek }) => firstWeek <= week);
  return begun.at(-1) ?? { mark: numberedBlock(1), firstWeek: 0, weeks: [] };
}

/** The inverse of `blocksOf`. A block with no week left disappears. */
export function weeksOfBlocks(blocks: readonly Omit<DraftBlock, 'firstWeek'>[]): DraftWeek[] {
  return blocks.flatMap(({ mark, weeks }) =>
    weeks.map(({ days }, index) => (index === 0 ? { block: mark, days } : { days })),
  );
}

/** Starts or renames a block at this week. With no mark, the week's block joins the one before. */
export function markBlock(draft: ProgramDraft, week: number, block?: BlockMark): ProgramDraft {
  return editWeek(draft, week, (current) => ({ ...current, block }));
}

export function reorderBlocks(draft: ProgramDraft, order: readonly number[]): ProgramDraft {
  return { ...draft, weeks: weeksOfBlocks(inOrder(blocksOf(draft), order)) };
}

/**
 * The first `keptWeeks` of a program, then the incoming weeks from `firstWeek` on. They carry on
 * the last kept block unless they belong to a block of another name.
 */
export function continueDraft(
  program: ProgramDraft,
  keptWeeks: number,
  incoming: ProgramDraft,
  firstWeek: number,
): ProgramDraft {
  const kept = program.weeks.slice(0, keptWeeks);
  const lastMark = (weeks: DraftWeek[]): BlockMark | undefined =>
    weeks.filter((week) => week.block).at(-1)?.block;
  const mark = lastMark(incoming.weeks.slice(0, firstWeek + 1));
  const carriesOn = mark?.name.toLowerCase() === lastMark(kept)?.name.toLowerCase();
  const added = markBlock(incoming, firstWeek, carriesOn ? undefined : mark).weeks.slice(firstWeek);
  return { name: program.name, unit: incoming.unit, weeks: [...kept, ...added] };
}
