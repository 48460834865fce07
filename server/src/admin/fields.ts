import { textSchema } from '@pannier/domain';
import { type Command, Option } from 'commander';
import * as z from 'zod';

// A field's schema serves both its command-line option and its column in an imported file.
// Its description is the option's help.

export const nameField = textSchema(100)
  .min(1, 'is empty')
  .overwrite((name) => name.normalize('NFC').replace(/\s+/g, ' '));

export const emailField = z.string().trim().toLowerCase().pipe(z.email('is not an e-mail address'));

/** `payeeRef` as "payee ref". */
export function fieldLabel(field: PropertyKey): string {
  return String(field).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

export function isRequired(field: z.ZodType): boolean {
  return !field.safeParse(undefined).success;
}

export function addFieldOptions(command: Command, fields: z.ZodObject, demanded: boolean): Command {
  for (const [name, field] of Object.entries<z.ZodType>(fields.shape)) {
    const flag = fieldLabel(name).replaceAll(' ', '-');
    const option = new Option(`--${flag} <value>`, field.description);
    command.addOption(option.makeOptionMandatory(demanded && isRequired(field)));
  }
  return command;
}

export type TypedValues = Record<string, string | null | undefined>;

/** Reads typed values, where an empty one counts as absent. The error names each bad one. */
export function readFields<T>(schema: z.ZodType<T>, typed: TypedValues): T {
  const given = Object.fromEntries(Object.entries(typed).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [field = ''], message }) => {
    const value = given[String(field)];
    return `${fieldLabel(field)} ${value ? `${JSON.stringify(value)} ${message}` : 'is missing'}`;
  });
  throw new Error(problems.join('; '));
}
