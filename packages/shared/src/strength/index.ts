export * from './e1rm';
export * from './effort';
