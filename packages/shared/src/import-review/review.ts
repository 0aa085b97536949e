import type { NamedExercise } from '../exercises';
import type { ImportedDraft, ReadOptions } from '../import';
import { mapExercises, type DraftSet, type ProgramDraft } from '../programs';
import type { Unit } from '../units';
import { bySpelling, exercisesIn, matchNames, withNames, type FileName } from './names';

/** A reading and all that the lifter has done to it. Plain data, so that it survives a restart. */
export type Review = Pick<
  ImportedDraft,
  | 'maxes'
  | 'unread'
  | 'doubts'
  | 'programs'
  | 'program'
  | 'sheetsRead'
  | 'mappings'
  | 'firstWeekNumber'
> & {
  draft: ProgramDraft;
  names: FileName[];
  options: ReadOptions;
  loadSource: 'file' | 'maxes';
  takesMaxes: boolean;
  /** The file has loads and names no unit, so the lifter's own stands in until they answer. */
  isUnitAssumed: boolean;
  /** The grid has corrections that reading the file again would lose. */
  isCorrected: boolean;
};

type ReviewContext = {
  exercises: readonly NamedExercise[];
  /** The lifter's own, for a file that names none. */
  unit: Unit;
  options: ReadOptions;
  /** The review that this one replaces, when the same file is read again. */
  earlier?: Review;
};

export function setsIn(draft: ProgramDraft): DraftSet[] {
  return exercisesIn(draft).flatMap(({ sets }) => sets);
}

export function startReview(result: ImportedDraft, context: ReviewContext): Review {
  const { exercises, options, earlier } = context;
  const { weeks, maxes, unread, doubts, programs, program, sheetsRead, mappings } = result;
  const sets = setsIn(result);
  const statedUnit = sets.find((set) => set.unit)?.unit ?? result.unit;
  const unit = statedUnit ?? context.unit;
  const name = earlier?.program === program ? earlier.draft.name : result.name;
  const names = matchNames(result, exercises, earlier?.names);
  const loaded = sets.filter((set) => set.targetLoad);
  const isMeantAsWritten = loaded.length > 0 && !loaded.some((set) => set.targetPercent);
  const review: Review = {
    ...{ maxes, unread, doubts, programs, program, sheetsRead, mappings },
    firstWeekNumber: result.firstWeekNumber,
    draft: withNames({ name, unit, weeks }, names),
    names,
    options,
    // Loads beside percents are often the file's last owner's. Loads alone were meant as written.
    loadSource: earlier?.loadSource ?? (isMeantAsWritten ? 'file' : 'maxes'),
    takesMaxes: earlier?.takesMaxes ?? false,
    isUnitAssumed: !statedUnit && loaded.length > 0,
    isCorrected: false,
  };
  return options.unit ? withUnit(review, options.unit) : review;
}

/** Says that the file's figures are in this unit. Nothing is converted, and no correction is lost. */
export function withUnit(review: Review, unit: Unit): Review {
  const stated = review.draft.unit;
  // A file that uses both units means them, so there only figures without one follow the switch.
  const isMixed = setsIn(review.draft).some((set) => set.unit && set.unit !== stated);
  const relabel = <Item extends { unit?: Unit }>(item: Item): Item =>
    item.unit === stated && !isMixed ? { ...item, unit } : item;
  const draft = mapExercises(review.draft, (exercise) => ({
    ...exercise,
    sets: exercise.sets.map(relabel),
  }));
  return {
    ...review,
    draft: { ...draft, unit },
    maxes: review.maxes.map(relabel),
    options: { ...review.options, unit },
    isUnitAssumed: false,
  };
}

/** Takes the lifter's word for what these of the file's names are. */
export function withChoices(review: Review, choices: readonly FileName[]): Review {
  const chosen = choices.map((choice): FileName => ({ ...choice, basis: 'chosen' }));
  const entries = bySpelling(chosen);
  return {
    ...review,
    names: review.names.map((entry) => entries.get(entry.spellings[0] ?? '') ?? entry),
    draft: withNames(review.draft, chosen),
  };
}
