import { createFirm } from '../../dev/seed/createFirm';
import { addPost } from '../../dev/seed/seedCommunity';
import { createRecordId } from '../../domain/records/changes';

/** Adds a post by `author`, an account, to what `firm.save()` writes. */
export function addPostBy(firm, author, fields, serverFields) {
  const authorFields = { authorId: author.uid, authorName: author.name };
  const post = { id: createRecordId(), body: 'A question', ...authorFields, ...fields };
  return addPost(firm, post, serverFields);
}

/** A firm with `userCount` accounts, for tests in which company roles do not matter. */
export async function createForumUsers(userCount) {
  const firm = await createFirm();
  const users = [firm.owner];
  while (users.length < userCount)
    users.push(await firm.addCollaborator({ name: `User ${users.length}` }));
  return { firm, users };
}
