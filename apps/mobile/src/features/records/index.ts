export { readBests, readSessionRecords } from './queries';
export { refreshRecords } from './refresh';
export { isInKeptSession, isWorkingSetRow, sessionDate } from './working-sets';
