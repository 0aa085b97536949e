import type { ChosenFile } from './documents';

export type FileDrop = {
  isPossible: boolean;
  /** Returns the way to stop. */
  listen(onDrop: (file: ChosenFile) => void, onHover: (isOver: boolean) => void): () => void;
};

export const fileDrop: FileDrop = { isPossible: false, listen: () => () => undefined };
