import type { ServerAddress } from './server-address';

export const serverAddress: ServerAddress = {
  isChosenByUser: false,
  fallback: () => window.location.origin,
};
