export * from './limits';
export * from './types';
