export {
  FIELDS,
  fieldText,
  MAX_FIELD_LENGTH,
  missingField,
  pressKey,
  readField,
  type Field,
  type Reading,
  type Key,
} from './entry';
export {
  doubtWeight,
  lastTimeFor,
  NO_HISTORY,
  RECENT_DAYS,
  summariseRecent,
  type PastSet,
  type LiftHistory,
} from './history';
export { followLoads, refitLoads, trueWeight } from './loads';
export { enterValues, logSet, reopenSet, skipPending, skipSet } from './logging';
export { acceptOffer, offerFor, type Offer } from './offers';
export { mergeStored, rollBack } from './reconcile';
export { recordsBroken } from './records';
export {
  clockText,
  extendRest,
  restAt,
  REST_STEP_SECONDS,
  startRest,
  type Rest,
  type RestReading,
} from './rest';
export {
  inOrder,
  isAttempted,
  latestOf,
  nextSet,
  pendingSet,
  setNumber,
  setsBefore,
  slotKey,
  slotMates,
  slotsOf,
  updateSet,
  withValues,
  type LoggedSet,
  type Sets,
  type SetValues,
  type Slot,
} from './sets';
export {
  addExercise,
  addSetAfter,
  addWarmups,
  removeSets,
  reorderSlots,
  repeatSets,
  restoreSets,
  swapExercise,
} from './structure';
export { isSameWeight, suggestLoad, type Setting } from './suggestions';
export { dayOf, endOfWorkout, faultOfWorkoutDay, moveToDay } from './times';
export { liftedText, reasonText, RPE_MEANINGS, workoutTitle } from './wording';
