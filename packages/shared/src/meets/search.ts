import type { Meet, MeetFilter } from './wire';

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae' };

/** Lower case and without accents, so that "wroclaw" finds Wrocław. */
export function searchWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[łøđıßæ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** The words by which a meet is found. Names repeat yearly, so the year is one of them. */
export function meetWords(meet: Meet): string[] {
  const { name, federation, town, state, country, date } = meet;
  return searchWords([name, federation, town, state, country, date.slice(0, 4)].join(' '));
}

/** The server's filter and order, for meets that are already on the device. */
export function filterMeets(meets: Meet[], filter: MeetFilter): Meet[] {
  const { status, federation, from, to } = filter;
  const typed = searchWords(filter.q ?? '');
  const direction = status === 'upcoming' ? 1 : -1;
  return meets
    .filter((meet) => !status || meet.status === status)
    .filter((meet) => !federation || meet.federation.toLowerCase() === federation.toLowerCase())
    .filter((meet) => (!from || meet.date >= from) && (!to || meet.date <= to))
    .filter((meet) =>
      typed.every((start) => meetWords(meet).some((word) => word.startsWith(start))),
    )
    .sort((a, b) => (a.date + a.id < b.date + b.id ? -direction : direction));
}

export function meetPlace({ town, state, country }: Meet): string {
  return [town, state, country].filter(Boolean).join(', ');
}
