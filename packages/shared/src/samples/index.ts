export { sampleLog } from './log';
export { sampleProgram } from './program';
export { repeatableRandom, type Random } from './random';
