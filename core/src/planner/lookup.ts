import { Refusal } from '../refusal';

/** What a request's id named, or the refusal that says which field named nothing. */
export function known<T>(found: T | undefined, field: string, id: string): T {
  if (found === undefined) throw new Refusal({ code: 'unknownId', message: `Unknown ${field}: ${id}`, field });
  return found;
}
