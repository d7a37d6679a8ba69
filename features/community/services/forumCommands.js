import { createRecord, updateRecord } from '../../../domain/records/changes';
import { selectRecord, selectUser } from '../../../domain/records/selectors';

const LABEL_EXCERPT_LENGTH = 40;

function describePost({ title, body }) {
  const characters = [...(title || body).replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, LABEL_EXCERPT_LENGTH).join('');
  return `“${excerpt}${characters.length > LABEL_EXCERPT_LENGTH ? '…' : ''}”`;
}

export function acceptGuidelines({ store }) {
  return store.commit((state) => ({
    label: 'Accept the community guidelines',
    changes: [updateRecord('users', selectUser(state), { guidelinesAcceptedAt: Date.now() })],
  }));
}

/** Starts a thread, or with `threadId` replies to one. */
export function createPost({ store }, fields) {
  return store.commit((state) => ({
    label: `Post ${describePost(fields)}`,
    changes: [
      createRecord('forumPosts', {
        ...fields,
        authorName: selectUser(state).name,
        postedAt: Date.now(),
      }),
    ],
  }));
}

/** Brings the post back if another device deleted it while the form was open. */
export function updatePost({ store }, post, content) {
  return store.commit((state) => {
    const { title, body } = selectRecord(state, 'forumPosts', post.id) ?? post;
    return {
      label: `Edit post ${describePost(post)}`,
      changes: [updateRecord('forumPosts', post, { deleted: false, title, body, ...content })],
    };
  });
}

/** Erases the text too, because everyone can read the tombstone. */
export function deletePost({ store }, post) {
  return store.commit({
    label: `Delete post ${describePost(post)}`,
    changes: [updateRecord('forumPosts', post, { deleted: true, title: '', body: '' })],
  });
}

/** `post` is the record as it was before `deletePost`. */
export function restorePost({ store }, post) {
  const { title, body } = post;
  return store.commit({
    label: `Restore post ${describePost(post)}`,
    changes: [updateRecord('forumPosts', post, { deleted: false, title, body })],
  });
}

export function reportPost({ store }, post, reason) {
  return store.commit({
    label: `Report a post by ${post.authorName}`,
    changes: [createRecord('reports', { id: post.id, reason })],
  });
}
