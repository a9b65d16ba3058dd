import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_MODEL_NAME_LENGTH = 120;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter a valid email address.');

/** `maxLength` counts code points, as the server does, so an emoji is one character. */
export function createNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .refine(name => [...name].length <= maxLength, `Use ${maxLength} characters or fewer.`);
}

export const modelNameSchema = createNameSchema(MAX_MODEL_NAME_LENGTH);

/** Keeps the digits of typed or pasted text, such as `123 456`. */
export function parseSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
