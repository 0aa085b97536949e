import en from 'zod/v4/locales/en.js';
import { entitySchemas, type EntityName, type Payload } from './schemas';

export const ENTITY_NAMES = Object.keys(entitySchemas) as EntityName[];

type Checked<Name extends EntityName> = { payload: Payload<Name> } | { reason: string };

const inEnglish = { error: en().localeError };

/** Gives the payload with its defaults filled in, or a sentence that names the faulty field. */
export function checkPayload<Name extends EntityName>(table: Name, input: unknown): Checked<Name> {
  const result = entitySchemas[table].safeParse(input, inEnglish);
  if (result.success) return { payload: result.data as Payload<Name> };
  const faults = result.error.issues
    .slice(0, 3)
    .map((issue) => `${[table, ...issue.path.map(String)].join('.')}: ${issue.message}`);
  return { reason: `${faults.join('; ')}.` };
}
