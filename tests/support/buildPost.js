import { createRecordId } from '../../domain/records/changes';
import { buildRecord } from '../../domain/records/createPatch';

/** A forum post as the server would deliver it. */
export function buildPost({ authorId = 'author-1', postedAt = Date.now(), ...fields } = {}) {
  const values = { id: createRecordId(), authorName: 'D. Khan', body: 'A question', ...fields };
  return {
    ...buildRecord('forumPosts', { ...values, postedAt }, { uid: authorId, now: postedAt }),
    serverUpdatedAt: postedAt,
  };
}
