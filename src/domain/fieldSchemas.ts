import {z} from 'zod';

export const timestampSchema = z.iso.datetime();
export const calendarDateSchema = z.iso.date();

/** Ids are segments of storage keys and file paths, so a restored backup must not put a separator in one. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export function describeMaxLength(maxLength: number): string {
  return `Use ${maxLength} characters or fewer.`;
}

function buildTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, describeMaxLength(maxLength));
}

export function buildRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return buildTextSchema(maxLength).min(1, emptyMessage);
}

export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

export function buildOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return buildTextSchema(maxLength).transform(convertEmptyToNull);
}
