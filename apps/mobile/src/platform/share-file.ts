import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  text: string;
  mimeType: string;
  /** iOS names file types this way. */
  uti: string;
}

function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** The receiving app may read a file after the sheet closes, so it stays until the next one. */
export function eraseSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

export async function shareFile({ name, text, mimeType, uti }: TextFile): Promise<void> {
  eraseSharedFiles();
  sharedFolder().create();
  const file = new File(sharedFolder(), name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}
