import { z } from 'zod';
import * as field from '../fields';
import { defineSiteCollection } from './defineSiteCollection';

export const photos = defineSiteCollection({
  fixedFields: {
    storageKey: field.storageKey,
    thumbnailKey: field.storageKey,
    takenAt: field.epochMilliseconds,
  },
  groups: {
    caption: { caption: field.optionalText(300) },
    upload: { uploadState: field.uploadState },
  },
});

export const files = defineSiteCollection({
  fixedFields: { storageKey: field.storageKey, mime: z.string().max(200), size: z.int().min(0) },
  groups: {
    name: { name: field.requiredText(200, 'Enter a file name.') },
    upload: { uploadState: field.uploadState },
  },
});

export const checklists = defineSiteCollection({
  fixedFields: { kind: z.enum(['general', 'handover']) },
  groups: { title: { title: field.requiredText(120, 'Give the checklist a title.') } },
});

export const checklistItems = defineSiteCollection({
  fixedFields: { checklistId: field.recordId },
  groups: {
    text: { text: field.requiredText(200, 'Say what needs checking.') },
    order: { position: z.number() },
  },
});

export const timeEntries = defineSiteCollection({
  readers: 'author',
  isNeededAtLaunch: (entry) => entry.end === null && !entry.deleted,
  fixedFields: { isFromTimer: z.boolean().default(false) },
  groups: {
    period: { start: field.epochMilliseconds, end: field.optional(field.epochMilliseconds) },
    note: { note: field.optionalText(500) },
  },
});

export const materialItems = defineSiteCollection({
  groups: {
    name: { name: field.requiredText(300, 'Name the material.') },
    quantity: { qty: field.quantity, unit: field.optionalText(20) },
    purchase: { purchased: z.boolean().default(false) },
  },
});
