export { e1rm, e1rmOrNull, loadForEffort, repsToFailure } from './e1rm';
export { effortFromRir, effortFromRpe, MAX_RIR, MAX_RPE, NO_EFFORT } from './effort';
