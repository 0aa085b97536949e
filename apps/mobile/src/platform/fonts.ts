import { loadAsync } from 'expo-font';

/** `files` are bundled assets, by family. */
export function registerFonts(files: Record<string, string | number>): Promise<void> {
  return loadAsync(files);
}
