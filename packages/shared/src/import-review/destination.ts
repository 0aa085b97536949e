/** How many weeks an import has, and the number that the file gives the first. */
type ImportedWeeks = { weeks: number; firstWeekNumber?: number };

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
  { weeks, firstWeekNumber = 1 }: ImportedWeeks,
  chosenWeek: number | null,
): Placement {
  const kept = mode === 'append' ? program.weeks : program.trainedWeeks;
  // A revision as long as the program starts with the weeks that are already trained.
  const whole = weeks >= program.weeks ? kept : 0;
  // One that starts at a later week says itself which of those it repeats.
  const repeated = firstWeekNumber > 1 ? Math.max(0, kept - firstWeekNumber + 1) : whole;
  const firstWeek = chosenWeek ?? (mode === 'replaceUntrained' && repeated < weeks ? repeated : 0);
  return { kept, dropped: program.weeks - kept, firstWeek, taken: weeks - firstWeek };
}
