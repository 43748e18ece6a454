import { zCodeRequest } from '../api/generated/zod.gen';

export const CODE_LENGTH = 6;

/** Returns the trimmed, lowercase address, or `undefined` if `text` is not an address. */
export function parseEmail(text: string): string | undefined {
  return zCodeRequest.shape.email.safeParse(text.trim().toLowerCase()).data;
}

/** Returns the code in the field's `text`. Input after a complete `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const isAppendedToCompleteCode =
    previousCode.length === CODE_LENGTH &&
    text.length > CODE_LENGTH &&
    text.startsWith(previousCode);
  const input = isAppendedToCompleteCode ? text.slice(CODE_LENGTH) : text;
  return input.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
