export * from './attempts';
export * from './ranking';
export * from './scores';
export * from './search';
export * from './wire';
