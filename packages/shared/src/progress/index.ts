export { dateTicks, valueTicks } from './axes';
export { withIntensity, type LiftDay, type LiftTotals } from './lift-log';
export {
  bestsOf,
  findRecords,
  netRecords,
  TIE_KG,
  type RecordCandidate,
  type RecordMark,
  type SetRecord,
  type Bests,
} from './records';
export { chartSeries, type Metric, type ChartPoint, type Series } from './series';
export {
  countsAsWork,
  summariseSession,
  type ExerciseSummary,
  type SessionSummary,
} from './session-summary';
export { blockTable, weekTable, type PeriodRow, type BlockRow } from './tables';
export {
  changeText,
  durationText,
  recordDecimals,
  recordName,
  recordText,
  setText,
  volumeText,
} from './wording';
