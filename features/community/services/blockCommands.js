import { updateRecord } from '../../../domain/records/changes';
import { selectUser } from '../../../domain/records/selectors';

const getNameKey = (authorId) => `community:authorName:${authorId}`;

function setBlocked(store, { authorId, authorName }, isBlocked) {
  return store.commit((state) => {
    const user = selectUser(state);
    const otherIds = user.blockedUserIds.filter((id) => id !== authorId);
    const blockedUserIds = isBlocked ? [...otherIds, authorId] : otherIds;
    return {
      label: `${isBlocked ? 'Block' : 'Unblock'} ${authorName}`,
      changes: [updateRecord('users', user, { blockedUserIds })],
    };
  });
}

/** `author` is `{ authorId, authorName }`, which every post has. */
export async function blockAuthor({ store, storage }, author) {
  await storage.writeValue(getNameKey(author.authorId), author.authorName);
  await setBlocked(store, author, true);
}

export function unblockAuthor({ store }, author) {
  return setBlocked(store, author, false);
}

/**
 * A user's document is private, so a block made on another phone takes its name from one of the
 * author's posts. Resolves to null when none is visible.
 */
export async function loadAuthorName({ storage, services }, authorId) {
  const storedName = await storage.readValue(getNameKey(authorId));
  if (typeof storedName === 'string') return storedName;
  const name = await services.backend.community.fetchAuthorName(authorId);
  await storage.writeValue(getNameKey(authorId), name);
  return name;
}
