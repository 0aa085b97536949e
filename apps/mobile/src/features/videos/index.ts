export const UploadRunner = (): null => null;
