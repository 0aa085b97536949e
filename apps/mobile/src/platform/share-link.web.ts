import type { LinkSharing } from './share-link';

export const linkSharing: LinkSharing = {
  hasSheet: () => 'share' in navigator,
  async send(url) {
    if (!linkSharing.hasSheet()) return navigator.clipboard.writeText(url);
    await navigator.share({ url }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
  },
};
