export * from './grid';
export * from './maxes';
export { isUnconfirmedMatch, namesInUse, type FileName } from './names';
export * from './review';
export * from './settle';
