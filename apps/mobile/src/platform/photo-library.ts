import { File, Paths } from 'expo-file-system';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

export type PhotoLibrary = {
  /** Where a copy goes, to follow "Saved to". */
  name: string;
  isDenied(): Promise<boolean>;
  /** Takes a file on the device or the address of one. False when the lifter refuses access. */
  saveCopy(uri: string, fileName: string): Promise<boolean>;
};

const WRITE_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  name: 'your photos',
  isDenied: async () => (await getPermissionsAsync(WRITE_ONLY, [])).status === 'denied',
  async saveCopy(uri, fileName) {
    if (!(await requestPermissionsAsync(WRITE_ONLY, [])).granted) return false;
    const copy = new File(Paths.cache, fileName);
    try {
      if (uri.startsWith('file:')) await new File(uri).copy(copy, { overwrite: true });
      else await File.downloadFileAsync(uri, copy, { idempotent: true });
      await Asset.create(copy.uri);
    } finally {
      if (copy.exists) copy.delete();
    }
    return true;
  },
};
