import type { Failure } from '@powerlog/shared/import';

/** Thrown where a file turns out to be unreadable, with the reason that the lifter is given. */
export class Refusal extends Error {
  constructor(readonly failure: Failure) {
    super(failure.error);
  }
}
