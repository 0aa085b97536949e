export { failure, pastLimit, type Failure } from './failure';
export { mentions } from './language/match';
export { columnLetters } from './layout/grid';
export * from './limits';
export { readSheets, readText } from './read';
export { alignLines, type Line, type Span } from './text/align';
export { sheetFromText } from './text/sheet-from-text';
export * from './types';
