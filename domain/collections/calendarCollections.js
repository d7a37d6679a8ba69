import * as field from '../fields';
import { z } from 'zod';
import { defineSiteCollection } from './defineSiteCollection';

export const events = defineSiteCollection({
  fixedFields: { projectId: field.optional(field.recordId) },
  groups: {
    title: { title: field.requiredText(120, 'Give the event a title.') },
    // An all-day event stores UTC midnights, so it keeps its dates in every time zone.
    period: { start: field.epochMilliseconds, end: field.epochMilliseconds, allDay: z.boolean() },
    notes: { notes: field.optionalText(2000) },
  },
});
