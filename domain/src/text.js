import { z } from 'zod';

// Directional marks and zero-width spaces arrive with pasted text. ZWJ and ZWNJ are kept: Indic scripts and
// emoji sequences need them.
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// PostgreSQL rejects NUL and lone surrogates; the other control characters cannot be displayed.
const UNSUPPORTED_CHARACTER = /(?!\n)[\p{Cc}\p{Cs}]/u;
const BLANK_TEXT = /^(?:\s|\u200c|\u200d)*$/;
// Code point of zero in Arabic, Persian, the nine Indic scripts, Thai and full-width digits.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xff10,
];

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Returns `text` trimmed, without invisible marks, and with its digits, spaces and plus sign in ASCII. */
export function normalizeNumericText(text) {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(/\s/g, ' ')
    .replace('\uff0b', '+')
    .replace(/[\u0660-\uff19]/g, (character) => {
      const codePoint = character.charCodeAt(0);
      const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
      return zero === undefined ? character : String(codePoint - zero);
    })
    .trim();
}

function normalizeText(text, isMultiline) {
  const lines = text
    .replace(INVISIBLE_MARKS, '')
    .replaceAll('\t', ' ')
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.trim());
  const normalized = isMultiline ? lines.join('\n').trim() : lines.filter(Boolean).join(' ');
  return BLANK_TEXT.test(normalized) ? '' : normalized;
}

function createTextSchema({ maxLength, isMultiline = false, requiredMessage }) {
  return z
    .string({ error: ({ input }) => ((input ?? null) === null ? requiredMessage : 'Send this as text.') })
    .overwrite((text) => normalizeText(text, isMultiline))
    .refine((text) => !UNSUPPORTED_CHARACTER.test(text), {
      error: 'This has a hidden character that can’t be saved. Type it again.',
    })
    .refine((text) => countCodePoints(text) <= maxLength, { error: `Use ${maxLength} characters or fewer.` });
}

/** Text that must not be blank. Line breaks become spaces unless `isMultiline` is set. */
export function createRequiredTextSchema({ requiredMessage, minLength = 1, ...options }) {
  return createTextSchema({ ...options, requiredMessage })
    .refine((text) => text !== '', { error: requiredMessage })
    .refine((text) => text === '' || countCodePoints(text) >= minLength, {
      error: `Use at least ${minLength} characters.`,
    })
    .meta({ minLength, maxLength: options.maxLength });
}

/** Optional text: blank input becomes `null`, and an absent field stays absent. */
export function createOptionalTextSchema(options) {
  return createTextSchema(options)
    .meta({ maxLength: options.maxLength })
    .transform((text) => text || null)
    .nullish();
}
