const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a number as people type it, with a point or a comma. Anything else is null. */
export function parseTypedNumber(text: string): number | null {
  const plain = text.trim().replace('−', '-');
  return DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : null;
}
