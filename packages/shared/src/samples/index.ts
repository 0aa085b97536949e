export { sampleLog } from './log';
export { sampleProgram } from './program';
export { seededRandom, type Random } from './random';
