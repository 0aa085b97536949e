export * from './bars';
export * from './gym-presets';
export { loadBar, type Loading, type Stack, stackKg } from './loading';
export * from './rounding';
export * from './solve';
