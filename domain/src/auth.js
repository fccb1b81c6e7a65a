import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH } from './limits.js';
import { phoneTextSchema } from './phone.js';
import { normalizeNumericText } from './text.js';

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code.`;
const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

export const signInCodeSchema = z
  .string({ error: CODE_MESSAGE })
  .overwrite((text) => normalizeNumericText(text).replace(/[\s-]/g, ''))
  .regex(CODE_PATTERN, { error: CODE_MESSAGE });

/** Returns the code digits in `text`, which may be a partly typed code or a whole pasted SMS. */
export function extractSignInCode(text) {
  const normalizedText = normalizeNumericText(text);
  const match = /(?:^|\D)\d{6}(?!\d)/.exec(normalizedText) ?? /\b\d{3}[ -]\d{3}\b/.exec(normalizedText);
  return (match?.[0] ?? normalizedText).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export const codeRequestSchema = z.strictObject({ phone: phoneTextSchema });

export const codeVerificationSchema = z.strictObject({ phone: phoneTextSchema, code: signInCodeSchema });
