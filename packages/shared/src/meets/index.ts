export { attemptsOf, bestOf, isContested, LIFTS, type Attempt } from './attempts';
export {
  divisionsOf,
  mergePerformances,
  rankEntries,
  varyingTraits,
  weightClassesOf,
  type Performance,
} from './ranking';
export { dots, wilks } from './scores';
export { filterMeets, meetPlace, meetWords, searchWords } from './search';
export {
  ENTRY_SORTS,
  entryQuerySchema,
  MAX_MEET_SEARCH_LENGTH,
  MAX_MEETS_PER_PAGE,
  meetIdSchema,
  meetQuerySchema,
  SEXES,
  type MeetStatus,
  type EntrySort,
  type Sex,
  type Meet,
  type Lift,
  type MeetResult,
  type MeetEntry,
  type MeetPage,
  type MeetQuery,
  type MeetFilter,
  type EntryQuery,
} from './wire';
