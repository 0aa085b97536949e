import type * as Native from './share-file';

const DOWNLOAD_START_MS = 60_000;

/** A download belongs to the browser. */
export const eraseSharedFiles: typeof Native.eraseSharedFiles = () => undefined;

export const shareFile: typeof Native.shareFile = async ({ name, text, mimeType }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
};
