export { setsToCsv, type ExportedSet } from './csv';
export { rowsToJson, type OwnedRows } from './json';
