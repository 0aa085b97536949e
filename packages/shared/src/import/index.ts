export { failure, pastLimit, type Failure } from './failure';
export { mentions } from './language/match';
export { columnLetters } from './layout/grid';
export * from './limits';
export { readSheets, readText } from './read';
export type { Piece } from './text/page-cells';
export { sheetFromPages } from './text/sheet-from-pages';
export { sheetFromText } from './text/sheet-from-text';
export * from './types';
