export const MinimisedBar = (): null => null;
export const restoreWorkout = async (): Promise<void> => undefined;
