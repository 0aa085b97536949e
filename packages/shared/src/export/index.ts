export * from './csv';
export * from './json';
