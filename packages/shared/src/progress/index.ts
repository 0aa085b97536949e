export { dateTicks, valueTicks } from './axes';
export { dateText, dayNumber, dayText, monthText, weekdayName } from './calendar';
export { withIntensity, type LiftDay } from './lift-log';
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
  isWorkingSet,
  summariseSession,
  type ExerciseSummary,
  type SessionSummary,
} from './session-summary';
export { blockTable, weekTable, type PeriodRow, type BlockRow } from './tables';
export {
  changeText,
  dotted,
  durationText,
  groupedText,
  recordDecimals,
  recordName,
  recordText,
  setText,
  volumeText,
} from './wording';
