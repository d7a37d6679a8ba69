import { selectTable, selectUser } from '../../../domain/records/selectors';
import { useSelector } from '../../../hooks/useRecords';

/** The user's posts in the local store. Deleted ones are included, to override a server copy. */
export function useOwnPosts() {
  return useSelector((state) => Object.values(selectTable(state, 'forumPosts')));
}

export function useBlockedUserIds() {
  return useSelector((state) => selectUser(state)?.blockedUserIds ?? []);
}
