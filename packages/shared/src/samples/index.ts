export { sampleLog } from './log';
export { sampleProgram } from './program';
export { repeatableRandom } from './random';
