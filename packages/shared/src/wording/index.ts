/** "Peak · Week 3": the parts that have something to say. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "12,450": whole and grouped, since volumes are long and their decimals say nothing. */
export function groupedText(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 set" or "1,200 sets". */
export function counted(count: number, noun: string): string {
  return `${groupedText(count)} ${noun}${count === 1 ? '' : 's'}`;
}
