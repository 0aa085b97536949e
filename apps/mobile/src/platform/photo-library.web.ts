import type { PhotoLibrary } from './photo-library';

export const photoLibrary: PhotoLibrary = {
  name: 'your downloads',
  isDenied: async () => false,
  async saveCopy(uri, fileName) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    return true;
  },
};
