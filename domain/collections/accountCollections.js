import { z } from 'zod';
import * as field from '../fields';
import { TRADE_IDS } from '../trades';
import { defineCollection, defineServerCollection } from './defineCollection';

export const users = defineCollection({
  readers: 'self',
  isDeletable: false,
  getPath: ({ id }) => `users/${id}`,
  groups: {
    name: { name: field.personName },
    units: { units: z.enum(['metric', 'imperial']).default('metric') },
    guidelines: { guidelinesAcceptedAt: field.optional(field.epochMilliseconds) },
    blocks: { blockedUserIds: z.array(field.recordId).max(500).default([]) },
  },
});

export const companies = defineCollection({
  readers: 'members',
  isDeletable: false,
  getPath: ({ id }) => `companies/${id}`,
  groups: {
    identity: {
      name: field.requiredText(120, 'Enter your company name.'),
      trades: z.array(z.enum(TRADE_IDS)).min(1, 'Choose at least one trade.').max(TRADE_IDS.length),
    },
    pricing: {
      country: z.string('Choose a country.').regex(/^[A-Z]{2}$/, 'Choose a country.'),
      currency: field.currencyCode,
      taxRatePct: field.percentage,
    },
    contact: {
      address: field.optionalText(300),
      phone: field.phoneNumber,
      email: field.optionalEmailAddress,
    },
    registration: { taxNumber: field.optionalText(60), licenceNumber: field.optionalText(60) },
    logo: { logoKey: field.optional(field.storageKey) },
    quoteDefaults: { defaultTerms: field.optionalText(4000) },
    // Null selects the built-in handover checklist.
    handoverDefaults: { handoverItems: field.optional(z.array(z.string().max(200)).max(50)) },
  },
});

/** `{ userId, email, name, role, status, inviteId }`, keyed by uid. */
export const members = defineServerCollection({ readers: 'members' });

/** The name that a member chose after joining, keyed by uid. It overrides `members.name`. */
export const memberProfiles = defineCollection({
  readers: 'members',
  isDeletable: false,
  groups: { name: { name: field.personName } },
});

export const participants = defineCollection({
  readers: 'owner',
  memberIdFields: ['memberId'],
  fixedFields: { kind: z.enum(['client', 'team']) },
  groups: {
    name: { name: field.personName },
    phone: { phone: field.phoneNumber },
    email: { email: field.optionalEmailAddress },
    membership: { memberId: field.optional(field.recordId) },
  },
});
