import type * as Native from './player-input';

/** A browser refuses sound on a page that was opened by a link and not yet touched. */
export const mayAutoplay: typeof Native.mayAutoplay = () => navigator.userActivation.hasBeenActive;

export const onArrowKey: typeof Native.onArrowKey = (listener) => {
  const hear = ({ key, altKey, metaKey, target }: KeyboardEvent): void => {
    const isTaken = altKey || metaKey || (target as Element).closest('[aria-modal], [role=slider]');
    if (!isTaken && (key === 'ArrowLeft' || key === 'ArrowRight'))
      listener(key === 'ArrowLeft' ? -1 : 1);
  };
  window.addEventListener('keydown', hear);
  return () => window.removeEventListener('keydown', hear);
};
