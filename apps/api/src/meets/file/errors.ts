/** The file as a whole cannot be loaded. */
export class MeetFileError extends Error {}

/** One row cannot be read; the others still load. */
export class BadRowError extends Error {}
