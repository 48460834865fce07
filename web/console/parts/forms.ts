import type { FormEvent } from 'react';

export type FieldErrors = Partial<Record<string, string>>;

/** What a submitted form holds, by field name. The browser's own submission is stopped. */
export function submittedFields(event: FormEvent<HTMLFormElement>): Record<string, unknown> {
  event.preventDefault();
  return Object.fromEntries(new FormData(event.currentTarget));
}

/** A schema's complaints by the field that each is about. */
export function fieldErrors(error?: {
  issues: { path: PropertyKey[]; message: string }[];
}): FieldErrors {
  return Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
}
