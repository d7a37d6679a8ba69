import { z } from 'zod';
import * as field from '../fields';
import { defineSiteCollection } from './defineSiteCollection';

/** One per project, keyed by the project id. `storageKey` is the client's signature. */
export const feedback = defineSiteCollection({
  readers: 'owner',
  isDeletable: false,
  groups: {
    rating: { rating: field.optional(z.int().min(1).max(5)), comment: field.optionalText(2000) },
    review: { reviewNotes: field.optionalText(4000) },
    signOff: {
      signerName: field.optionalText(120),
      signedDate: field.optional(field.dateString),
      storageKey: field.optional(field.storageKey),
    },
    // Apart from `signOff`, so a late upload cannot bring back a replaced signature.
    upload: { uploadState: field.uploadState },
    handover: { photoIds: z.array(field.recordId).max(60).default([]) },
  },
});
