export { deleteWorkout } from './commands/end';
export { startWorkout } from './commands/start';
export { releaseWorkout, restoreWorkout, useOpenWorkout } from './log/live-workout';
export { MinimisedBar } from './MinimisedBar';
