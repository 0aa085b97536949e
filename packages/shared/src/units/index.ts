export * from './typed-number';
export * from './weight';
