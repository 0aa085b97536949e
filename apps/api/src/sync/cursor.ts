import { BadRequestException } from '@nestjs/common';

export type Commit = { position: number; nonce: string };

export interface Cursor {
  /** The position of the last row that the device was sent. */
  read: number;
  /** The account's newest commit at that time. It covers all that the device has seen accepted. */
  commit: Commit;
}

export const START: Cursor = { read: 0, commit: { position: 0, nonce: '' } };

export function formatCursor({ read, commit }: Cursor): string {
  return [read, commit.position, commit.nonce].join('.');
}

export function parseCursor(text: string | null | undefined): Cursor {
  if (!text) return START;
  const [, read, position, nonce] = /^(\d{1,15})\.(\d{1,15})\.([\w-]*)$/.exec(text) ?? [];
  if (nonce === undefined) {
    throw new BadRequestException(
      'cursor: not one that this server gave. Send null to start over.',
    );
  }
  return { read: Number(read), commit: { position: Number(position), nonce } };
}
