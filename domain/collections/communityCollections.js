import * as field from '../fields';
import { defineCollection } from './defineCollection';

export const forumPosts = defineCollection({
  readers: 'self',
  ownerField: 'authorId',
  getPath: ({ id }) => `forumPosts/${id}`,
  fixedFields: { threadId: field.optional(field.recordId), authorName: field.personName },
  groups: { content: { title: field.optionalText(150), body: field.optionalText(5000) } },
});

/** The user's own report of a post, keyed locally by the post id. */
export const reports = defineCollection({
  readers: 'self',
  isDeletable: false,
  getPath: ({ id, uid }) => `forumPosts/${id}/reports/${uid}`,
  fixedFields: { reason: field.optionalText(200) },
});
