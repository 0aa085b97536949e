import { OperatorError } from '../../operator/operator-error';

/** The file as a whole cannot be loaded. */
export class MeetFileError extends OperatorError {}

/** One row cannot be read; the others still load. */
export class BadRowError extends Error {}
