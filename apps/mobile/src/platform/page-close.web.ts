import type * as Native from './page-close';

export const askBeforePageCloses: typeof Native.askBeforePageCloses = () => {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
