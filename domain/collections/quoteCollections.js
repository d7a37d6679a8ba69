import { z } from 'zod';
import * as field from '../fields';
import { defineCollection } from './defineCollection';

const lineKind = z.enum(['service', 'material']);
const lineDescription = field.requiredText(300, 'Describe the work or material.');
const lineUnit = field.optionalText(20);

export const quotes = defineCollection({
  readers: 'owner',
  isProjectChild: true,
  fixedFields: { projectId: field.recordId },
  groups: {
    // One group, so a number, its status and what the client received never come from two devices.
    lifecycle: {
      number: z.string().min(1).max(30),
      status: z.enum(['draft', 'sent', 'accepted', 'declined']).default('draft'),
      sentAt: field.optional(field.epochMilliseconds),
      sentSnapshot: field.optional(z.looseObject({})),
    },
    pricing: { currency: field.currencyCode, taxRatePct: field.percentage },
    totals: {
      subtotal: z.number().min(0).default(0),
      tax: z.number().min(0).default(0),
      total: z.number().min(0).default(0),
    },
    validity: { validUntil: field.dateString },
    notes: { notes: field.optionalText(4000) },
    terms: { terms: field.optionalText(4000) },
    layout: { showsSectionTotalsOnly: z.boolean().default(false) },
  },
});

export const quoteLines = defineCollection({
  readers: 'owner',
  isProjectChild: true,
  // In a revision, `originId` is the id of the line in the version that first had it.
  fixedFields: {
    projectId: field.recordId,
    quoteId: field.recordId,
    originId: field.optional(field.recordId),
  },
  groups: {
    description: { kind: lineKind, description: lineDescription },
    quantity: { qty: field.quantity, unit: lineUnit },
    price: { unitPrice: field.price },
    order: { position: z.number() },
  },
});

/** A claim on the number in its id. It has no groups, so the first claim to arrive is final. */
export const quoteNumbers = defineCollection({
  readers: 'owner',
  isDeletable: false,
  fixedFields: { projectId: field.recordId, quoteId: field.recordId },
});

export const priceBookItems = defineCollection({
  readers: 'owner',
  groups: {
    // `searchText` is the normalized description, stored so that a search normalizes only its query.
    description: {
      kind: lineKind,
      description: lineDescription,
      searchText: field.optionalText(1200),
    },
    price: { unit: lineUnit, unitPrice: field.price },
    usage: { lastUsedAt: field.epochMilliseconds.default(0) },
  },
});
