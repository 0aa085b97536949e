export const SyncRunner = (): null => null;
