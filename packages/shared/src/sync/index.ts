export * from './protocol';
export * from './versions';
