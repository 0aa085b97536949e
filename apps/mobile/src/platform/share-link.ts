import { Platform, Share } from 'react-native';

export type LinkSharing = {
  /** False where there is no share sheet, and the link is copied. */
  hasSheet(): boolean;
  send(url: string): Promise<void>;
};

/** expo-sharing takes files only. */
export const linkSharing: LinkSharing = {
  hasSheet: () => true,
  async send(url) {
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
