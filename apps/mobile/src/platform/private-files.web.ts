/** The browser's private file system, addressed by paths. */

async function folderAt(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function inParent<Result>(
  path: string,
  create: boolean,
  work: (parent: FileSystemDirectoryHandle, name: string) => Promise<Result>,
): Promise<Result> {
  const names = path.split('/');
  return work(await folderAt(names.slice(0, -1), create), names.at(-1) ?? '');
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export function openFile(path: string): Promise<File | null> {
  return inParent(path, false, async (parent, name) =>
    (await parent.getFileHandle(name)).getFile(),
  ).catch(nullIfMissing);
}

export function createFile(path: string): Promise<FileSystemWritableFileStream> {
  return inParent(path, true, async (parent, name) =>
    (await parent.getFileHandle(name, { create: true })).createWritable(),
  );
}

export async function removeEntry(path: string): Promise<void> {
  await inParent(path, false, (parent, name) =>
    parent.removeEntry(name, { recursive: true }),
  ).catch(nullIfMissing);
}
