import { z } from 'zod';
import * as field from '../fields';
import { defineSiteCollection } from './defineSiteCollection';

// An all-day event's `end` is a UTC midnight, up to 36 hours before its last day ends locally.
const END_MARGIN_MS = 36 * 3600000;

export const events = defineSiteCollection({
  fixedFields: { projectId: field.optional(field.recordId) },
  // An event that has not ended stays on the calendar after its project closes.
  isNeededAtLaunch: (event) => !event.deleted && event.end + END_MARGIN_MS > Date.now(),
  groups: {
    title: { title: field.requiredText(120, 'Give the event a title.') },
    // An all-day event stores the UTC midnights of its first and last day, so it keeps its dates
    // in every time zone.
    period: { start: field.epochMilliseconds, end: field.epochMilliseconds, allDay: z.boolean() },
    notes: { notes: field.optionalText(2000) },
  },
});
