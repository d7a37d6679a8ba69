import { z } from 'zod';
import * as field from '../fields';
import { defineSiteCollection } from './defineSiteCollection';

export const events = defineSiteCollection({
  fixedFields: { projectId: field.optional(field.recordId) },
  // A visit that is still to come stays on the calendar after its project closes.
  isNeededAtLaunch: (event) => !event.deleted && event.start > Date.now(),
  groups: {
    title: { title: field.requiredText(120, 'Give the event a title.') },
    // An all-day event stores the UTC midnights of its first and last day, so it keeps its dates
    // in every time zone.
    period: { start: field.epochMilliseconds, end: field.epochMilliseconds, allDay: z.boolean() },
    notes: { notes: field.optionalText(2000) },
  },
});
