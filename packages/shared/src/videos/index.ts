export * from './caption';
export * from './filter';
export * from './limits';
export * from './wire';
