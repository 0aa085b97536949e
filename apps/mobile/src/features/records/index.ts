export { readBests, readRecordsOfSessions, type WorkoutRecord } from './queries';
export { refreshRecords } from './refresh';
export { isInKeptSession, isWorkingSetRow, sessionDate } from './working-sets';
