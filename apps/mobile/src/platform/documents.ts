import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

/** `content` is what FormData takes: a File in a browser, the address of one on a phone. */
export type ChosenFile = { name: string; size?: number; content: Blob };

/** Null when the picker is closed. */
export async function pickDocument(extensions: readonly string[]): Promise<ChosenFile | null> {
  const { assets } = await getDocumentAsync({
    // Phones filter by MIME type, which mail and chat apps often get wrong.
    type: Platform.OS === 'web' ? extensions.map((extension) => `.${extension}`) : '*/*',
    base64: false,
  });
  if (!assets?.[0]) return null;
  const { name, size, file, uri, mimeType = 'application/octet-stream' } = assets[0];
  return { name, size, content: file ?? ({ uri, name, type: mimeType } as unknown as Blob) };
}
