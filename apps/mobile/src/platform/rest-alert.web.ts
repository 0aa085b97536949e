import type * as native from './rest-alert';

/** A page cannot schedule a notification for a time when it may be asleep. */
export const setRestAlert: typeof native.setRestAlert = () => Promise.resolve();
