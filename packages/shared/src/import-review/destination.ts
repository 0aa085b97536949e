type Placement = {
  /** Of the program's own weeks. */
  kept: number;
  dropped: number;
  /** Of the import's weeks, counted from 0. */
  firstWeek: number;
  taken: number;
};

/** What becomes of a program's weeks, and of an import's, when the one is added to the other. */
export function placeWeeks(
  program: { weeks: number; trainedWeeks: number },
  mode: 'append' | 'replaceUntrained',
  weeks: number,
  chosenWeek: number | null,
): Placement {
  const kept = mode === 'append' ? program.weeks : program.trainedWeeks;
  // A revision as long as the program starts with the weeks that are already trained.
  const isWholeRevision = mode === 'replaceUntrained' && weeks >= program.weeks && weeks > kept;
  const firstWeek = chosenWeek ?? (isWholeRevision ? kept : 0);
  return { kept, dropped: program.weeks - kept, firstWeek, taken: weeks - firstWeek };
}
