import { z } from 'zod';

// Field schemas shared by forms, the local store and the generated Firestore validators.

function createLimitedString(maxLength) {
  const message = `Use ${maxLength} characters or fewer.`;
  // zod counts code points, but the rules count UTF-16 units, in which an emoji is two.
  return z
    .string()
    .trim()
    .max(maxLength, message)
    .refine((text) => text.length <= maxLength, message);
}

export const requiredText = (maxLength, message) => createLimitedString(maxLength).min(1, message);

export const optionalText = (maxLength) => createLimitedString(maxLength).default('');

export const optional = (schema) => schema.nullable().default(null);

export const recordId = z.string().min(1).max(200);

export const epochMilliseconds = z.int().min(0);

export const dateString = z
  .string('Choose a date.')
  .regex(/^[0-9]{4}-[0-9]{2}-[0-9]{2}$/, 'Choose a date.');

export const number = z.number('Enter a number.');

export const quantity = number.gt(0, 'Enter more than 0.').max(1e6, 'Enter 1 million or less.');

export const price = number.min(0, 'Enter 0 or more.').max(1e9, 'That price is too large.');

export const percentage = number.min(0, 'Enter 0 to 100.').max(100, 'Enter 0 to 100.');

export const currencyCode = z
  .string('Choose a currency.')
  .regex(/^[A-Z]{3}$/, 'Choose a currency.');

export const personName = requiredText(120, 'Enter a name.');

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailAddress = createLimitedString(254)
  .toLowerCase()
  .regex(/^[^@ ]+@[^@ ]+[.][^@ ]+$/, EMAIL_MESSAGE);

export const optionalEmailAddress = createLimitedString(254)
  .toLowerCase()
  .regex(/^([^@ ]+@[^@ ]+[.][^@ ]+)?$/, EMAIL_MESSAGE)
  .default('');

export const phoneNumber = optionalText(40);

export const storageKey = z.string().min(1).max(400);

export const uploadState = z.enum(['pending', 'uploaded', 'failed']).default('pending');
