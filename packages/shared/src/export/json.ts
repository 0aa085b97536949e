import type { EntityName, Row } from '../entities';

/** Raised when a field is removed or changes its meaning; a new field leaves it alone. */
const FORMAT_VERSION = 1;

export type OwnedRows = { [Name in EntityName]: Row<Name>[] };

export function rowsToJson(rows: OwnedRows, exportedAt: string): string {
  // A share token opens its clip to whoever holds it, and this file is made to be passed on.
  const Video = rows.Video.map((video) => ({ ...video, shareToken: null }));
  return JSON.stringify({
    format: 'powerlog',
    version: FORMAT_VERSION,
    exportedAt,
    tables: { ...rows, Video },
  });
}
