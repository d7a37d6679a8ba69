import { z } from 'zod';

const MAX_ITEM_COUNT = 50;
const MAX_ITEM_LENGTH = 200;

// A list pasted from a notes app brings its bullets or numbers along.
const LIST_MARKER_PATTERN = /^\s*([-*•–]|\d+[.)])\s+/;

const splitLines = (text) =>
  text
    .split('\n')
    .map((line) => line.replace(LIST_MARKER_PATTERN, '').trim())
    .filter(Boolean);

/** The form for a company's default handover checklist, typed as one item a line. */
export const defaultItemsSchema = z.object({
  handoverItems: z
    .string()
    .transform(splitLines)
    .refine((items) => items.length > 0, 'Enter at least one item.')
    .refine((items) => items.length <= MAX_ITEM_COUNT, `Use ${MAX_ITEM_COUNT} items or fewer.`)
    .refine(
      (items) => items.every((item) => item.length <= MAX_ITEM_LENGTH),
      `Keep each item to ${MAX_ITEM_LENGTH} characters or fewer.`,
    ),
});
