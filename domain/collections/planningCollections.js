import { z } from 'zod';
import * as field from '../fields';
import { defineSiteCollection } from './defineSiteCollection';

export const tasks = defineSiteCollection({
  memberIdFields: ['assigneeId'],
  groups: {
    title: { title: field.requiredText(300, 'Say what needs doing.') },
    assignee: { assigneeId: field.optional(field.recordId) },
    due: { due: field.optional(field.dateString) },
    order: { position: z.number() },
  },
});

export const permits = defineSiteCollection({
  groups: {
    type: { type: field.requiredText(120, 'Say what kind of permit it is.') },
    reference: { reference: field.optionalText(120) },
    status: { status: z.enum(['needed', 'applied', 'granted', 'rejected']).default('needed') },
    expiry: { expiry: field.optional(field.dateString) },
  },
});

export const resources = defineSiteCollection({
  groups: {
    name: {
      name: field.requiredText(120, 'Name the equipment or crew.'),
      kind: z.enum(['equipment', 'crew']),
    },
    period: { from: field.dateString, to: field.dateString },
  },
});

export const floorplans = defineSiteCollection({
  fixedFields: { storageKey: field.storageKey, width: z.int().min(1), height: z.int().min(1) },
  groups: {
    name: { name: field.requiredText(120, 'Name the floorplan.') },
    upload: { uploadState: field.uploadState },
  },
});

const imageFraction = z.number().min(0).max(1);

export const floorplanPins = defineSiteCollection({
  fixedFields: { floorplanId: field.recordId, number: z.int().min(1) },
  groups: {
    position: { x: imageFraction, y: imageFraction },
    note: { note: field.optionalText(500) },
  },
});
