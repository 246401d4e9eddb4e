// Input fields shared by forms and the server. Each accepts its own output, because a form
// submits parsed values and the server parses them again.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { getWeekday } from '../calendar.ts';
import { formatCount, formatMoney } from '../format.ts';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../limits.ts';

export const idField = z.uuid('This ID is not valid.').toLowerCase();

// PostgreSQL rejects NUL characters and unpaired surrogates.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

interface TextRules {
  maxLength: number;
  /** Makes the field required, and is shown when it has fewer than `minLength` characters. */
  requiredMessage?: string;
  minLength?: number;
}

export function createTextField({
  maxLength,
  requiredMessage,
  minLength = 1,
}: TextRules): z.ZodString {
  const field = z
    .string(requiredMessage ?? 'Enter text.')
    .trim()
    .normalize('NFC')
    .max(maxLength, `Use at most ${formatCount(maxLength, 'character')}.`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable character.');
  return requiredMessage ? field.min(minLength, requiredMessage) : field;
}

export const centsField = z.int('Enter an amount in dollars, like 32.50.');

export function createCentsField(minCents: number, maxCents: number): z.ZodInt {
  return centsField
    .min(minCents, `The minimum is ${formatMoney(minCents)}.`)
    .max(maxCents, `The maximum is ${formatMoney(maxCents)}.`);
}

export const reasonField = createTextField({ maxLength: 1000, requiredMessage: 'Give a reason.' });

export const searchField = createTextField({ maxLength: 100 }).optional();

export const emailField = createTextField({
  maxLength: 254,
  requiredMessage: 'Enter an email address.',
})
  .toLowerCase()
  .pipe(z.email('Enter an email address, like name@shop.com.'));

/** Leaves text that is not a valid direct number unchanged. */
function toE164(text: string): string {
  const phone = parsePhoneNumberFromString(text, 'US');
  return phone?.isValid() && !phone.ext ? phone.number : text;
}

/** A US phone number, output in E.164 form. */
export const phoneField = createTextField({
  maxLength: 40,
  requiredMessage: 'Enter a phone number.',
})
  .overwrite(toE164)
  .regex(/^\+1\d{10}$/, 'Enter a US phone number with its area code and no extension.');

export const dateField = z.iso
  .date({ error: 'Choose a date.', abort: true })
  .refine(
    (date) => date >= '2000-01-01' && date <= '2099-12-31',
    'Choose a year from 2000 to 2099.',
  );

export const weekStartField = dateField.refine(
  (date) => getWeekday(date) === 1,
  'A week starts on a Monday.',
);

export const latitudeField = z.number().min(-90).max(90);
export const longitudeField = z.number().min(-180).max(180);

/** `HH:mm`, 24-hour. */
export const timeField = z.iso.time({ precision: -1, error: 'Choose a time.' });

/** Spread into the input of a keyset-paginated list. */
export const pageFields = {
  cursor: z.string().max(1000).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE, `A page holds at most ${MAX_PAGE_SIZE} rows.`)
    .default(DEFAULT_PAGE_SIZE),
};
