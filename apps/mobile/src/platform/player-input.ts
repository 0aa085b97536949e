export function mayAutoplay(): boolean {
  return true;
}

/** Hears the left (−1) and right (1) arrow keys, which a phone lacks. Returns the way to stop. */
export function onArrowKey(_listener: (direction: 1 | -1) => void): () => void {
  return () => undefined;
}
