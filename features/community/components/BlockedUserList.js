import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import Avatar from '../../../components/Avatar';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import TextButton from '../../../components/TextButton';
import { SPACING } from '../../../constants/layout';
import { useWorkspace } from '../../../hooks/useSession';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useBlockedUserIds } from '../hooks/useForumRecords';
import { useUndoableCommand } from '../hooks/useUndoableCommand';
import { blockAuthor, loadAuthorName, unblockAuthor } from '../services/blockCommands';

function BlockedUserRow({ authorId }) {
  const workspace = useWorkspace();
  const isLive = useSyncStatus((status) => status.isLive);
  const unblockWithUndo = useUndoableCommand(unblockAuthor, blockAuthor);
  const { data: name } = useQuery({
    // Reconnecting retries a name that this phone has not stored.
    queryKey: ['authorName', authorId, isLive],
    queryFn: () => loadAuthorName(workspace, authorId),
  });
  const authorName = name ?? 'Forum member';
  return (
    <ListRow
      title={authorName}
      leading={<Avatar name={authorName} tone="grey" />}
      trailingControl={
        <TextButton
          label="Unblock"
          aria-label={`Unblock ${authorName}`}
          style={styles.unblock}
          onPress={() => unblockWithUndo({ authorId, authorName }, `Unblocked ${authorName}`)}
        />
      }
    />
  );
}

export default function BlockedUserList() {
  const blockedUserIds = useBlockedUserIds();
  return (
    <CardList
      items={blockedUserIds.map((id) => ({ id }))}
      renderRow={({ id }) => <BlockedUserRow authorId={id} />}
      ListEmptyComponent={
        <EmptyState
          icon="ban-outline"
          title="No one is blocked"
          message="To stop seeing someone in the forum, tap ••• on one of their posts and choose Block."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ unblock: { paddingHorizontal: SPACING.md } });
