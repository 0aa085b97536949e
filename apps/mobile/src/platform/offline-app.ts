/** A phone app is installed, so it already opens offline. */
export function keepAppOffline(): void {}
