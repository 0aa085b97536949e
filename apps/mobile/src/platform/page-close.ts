/** Has the browser ask before a reload or a closed tab. Returns the way to stop. A phone cannot ask. */
export function askBeforePageCloses(): () => void {
  return () => undefined;
}
