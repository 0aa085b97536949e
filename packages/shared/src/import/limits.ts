/** Each is far above any real program. A file past one is refused with the limit's name. */
export const IMPORT_LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  unpackedBytes: 150 * 1024 * 1024,
  sheets: 200,
  columns: 1000,
  /** Sheets past these two are logs or data. The largest are passed over, and the rest is read. */
  rows: 20_000,
  cells: 120_000,
  pages: 300,
  weeks: 260,
  sets: 30_000,
  setsInARow: 50,
} as const;

export const IMPORT_EXTENSIONS = ['pdf', 'xlsx', 'xls', 'ods', 'csv', 'tsv', 'txt', 'md'] as const;
