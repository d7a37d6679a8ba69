import { z } from 'zod';
import * as field from '../fields';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, REPORT_REASONS } from '../forum';
import { defineCollection } from './defineCollection';

/** A thread's first post has a null `threadId`. A deleted post has an empty title and body. */
export const forumPosts = defineCollection({
  readers: 'self',
  ownerField: 'authorId',
  isDeletable: false,
  getPath: ({ id }) => `forumPosts/${id}`,
  serverTimeFields: ['postedAt'],
  userNameFields: ['authorName'],
  fixedFields: {
    threadId: field.optional(field.recordId),
    authorName: field.personName,
    // Orders the forum. `createdAt` is the device's clock, which could pin a post to the top.
    postedAt: field.epochMilliseconds,
    // The rules accept only these defaults from a client; moderateReportedPost changes them.
    hidden: z.boolean().default(false),
    reportCount: z.int().min(0).default(0),
  },
  groups: {
    // Holds `deleted` too, so that no merge yields a deleted post with text, which the rules refuse.
    content: {
      deleted: z.boolean().default(false),
      title: field.optionalText(MAX_TITLE_LENGTH),
      body: field.optionalText(MAX_BODY_LENGTH),
    },
  },
});

/** The user's own report of a post, keyed locally by the post id. */
export const reports = defineCollection({
  readers: 'self',
  isDeletable: false,
  getPath: ({ id, uid }) => `forumPosts/${id}/reports/${uid}`,
  fixedFields: { reason: z.enum(REPORT_REASONS.map((reason) => reason.id)) },
});
