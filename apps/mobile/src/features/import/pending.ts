import type { ImportedDraft, ReadOptions, Sheet } from '@powerlog/shared/import';
import { startReview, type Review } from '@powerlog/shared/import-review';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { attempt, notifyFailure } from '@/components/ui';
import { currentStore, readLocal, type LocalStore, type Transaction } from '@/db';
import { readExercises } from '@/features/exercises';
import { preferences } from '@/features/preferences';

/** What a file held, kept so that it can be shown and read again without the server. */
export type Source = {
  /** Absent for pasted text. */
  fileName?: string;
  sheets: Sheet[];
  sheetsLeftOut: string[];
};

/** The import that is not saved yet. There is at most one, and it stays on this device. */
export type Pending = { source: Source; review: Review };

// Apart, so that a correction does not write the grids again.
const SOURCE_KEY = 'import.source';
const REVIEW_KEY = 'import.review';
const KEEP_WITHIN_MS = 400;

type State = { owner: LocalStore | null; pending: Pending | null };

const useHeld = create<State>(() => ({ owner: null, pending: null }));
let keeping: ReturnType<typeof setTimeout> | undefined;
let keptSource: Source | null = null;

async function load(owner: LocalStore): Promise<void> {
  const [source, review] = await owner.read((orm) =>
    Promise.all([readLocal<Source>(orm, SOURCE_KEY), readLocal<Review>(orm, REVIEW_KEY)]),
  );
  keptSource = source;
  useHeld.setState({ owner, pending: source && review && { source, review } });
}

function stopKeeping(): void {
  clearTimeout(keeping);
  keeping = undefined;
}

function keep(): void {
  const { owner, pending } = useHeld.getState();
  if (keeping === undefined || !owner || !pending) return;
  stopKeeping();
  const { source, review } = pending;
  void attempt('This preview will be lost if the app closes', async () => {
    await owner.write(async (tx) => {
      if (source !== keptSource) await tx.setLocal(SOURCE_KEY, source);
      await tx.setLocal(REVIEW_KEY, review);
    });
    keptSource = source;
  });
}

/** The screen changes at once, and the disk follows. */
function hold(owner: LocalStore | null, pending: Pending): void {
  useHeld.setState({ owner, pending });
  keeping ??= setTimeout(keep, KEEP_WITHIN_MS);
}

/** Undefined until it is read. */
export function usePending(): Pending | null | undefined {
  const { owner, pending } = useHeld();
  const [store] = useState(currentStore);
  useEffect(() => {
    if (useHeld.getState().owner !== store) {
      load(store).catch((error) => {
        notifyFailure('Your unsaved import could not be opened', error);
        useHeld.setState({ owner: store, pending: null });
      });
    }
    return keep;
  }, [store]);
  return owner === store ? pending : undefined;
}

/** For a handler, which would change with every keystroke if it held the review itself. */
export function currentReview(): Review | undefined {
  return useHeld.getState().pending?.review;
}

export function changeReview(change: (review: Review) => Review): void {
  const { owner, pending } = useHeld.getState();
  if (pending) hold(owner, { ...pending, review: change(pending.review) });
}

/** Puts a reading up for review, in place of any other. */
export async function openReview(
  source: Source,
  result: ImportedDraft,
  options: ReadOptions,
  earlier?: Review,
): Promise<void> {
  const owner = currentStore();
  const exercises = await owner.read(readExercises);
  const review = startReview(result, { exercises, unit: preferences().unit, options, earlier });
  hold(owner, { source, review });
}

/** Ends the import, in one transaction with whatever `finish` writes. */
export async function closeReview<Result>(
  finish: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  keep();
  const result = await currentStore().write(async (tx) => {
    await tx.setLocal(SOURCE_KEY, null);
    await tx.setLocal(REVIEW_KEY, null);
    return finish(tx);
  });
  stopKeeping();
  useHeld.setState({ pending: null });
  return result;
}

export function titleOf({ fileName }: Source): string {
  return fileName ?? 'Pasted text';
}
