import { useNavigation } from '@react-navigation/native';
import MenuSheet from '../../../components/sheets/MenuSheet';
import { REPORT_REASONS } from '../../../domain/forum';
import { useCommand } from '../../../hooks/useCommand';
import { useRecord } from '../../../hooks/useRecords';
import { useWorkspace } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import { useUndoableCommand } from '../hooks/useUndoableCommand';
import { blockAuthor, unblockAuthor } from '../services/blockCommands';
import { deletePost, reportPost, restorePost } from '../services/forumCommands';
import ReplySheet from './ReplySheet';

function OwnPostMenu({ post, onEditReply, onClose }) {
  const navigation = useNavigation();
  const deleteWithUndo = useUndoableCommand(deletePost, restorePost);
  const actions = [
    {
      label: 'Edit',
      icon: 'create-outline',
      onPress: post.threadId ? onEditReply : () => navigation.navigate('PostForm', { post }),
    },
    {
      label: 'Delete',
      subtitle: post.threadId ? undefined : 'Other people’s replies stay.',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteWithUndo(post, 'Post deleted'),
    },
  ];
  return <MenuSheet title="Your post" actions={actions} onClose={onClose} />;
}

function OtherPostMenu({ post, onReport, onClose }) {
  const isReported = Boolean(useRecord('reports', post.id));
  const blockWithUndo = useUndoableCommand(blockAuthor, unblockAuthor);
  const actions = [
    !isReported && {
      label: 'Report post',
      subtitle: 'They aren’t told who reported it.',
      icon: 'flag-outline',
      onPress: onReport,
    },
    {
      label: `Block ${post.authorName}`,
      subtitle: 'You won’t see their posts or replies.',
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => blockWithUndo(post, `Blocked ${post.authorName}`),
    },
  ];
  return <MenuSheet title={`Post by ${post.authorName}`} actions={actions} onClose={onClose} />;
}

function ReportMenu({ post, onClose }) {
  const report = useCommand(reportPost);
  const showToast = useToast();
  async function reportFor(reason) {
    const { isSuccess } = await report(post, reason);
    if (isSuccess) showToast({ message: 'Reported. Three reports hide a post.' });
  }
  const actions = REPORT_REASONS.map(({ id, label, icon }) => ({
    label,
    icon,
    onPress: () => reportFor(id),
  }));
  return <MenuSheet title="What’s wrong with this post?" actions={actions} onClose={onClose} />;
}

/** `sheet` is `{ kind, post }`, where `kind` is 'menu', 'report' or 'editReply'. */
export default function PostSheets({ sheet: { kind, post }, onChange }) {
  const { uid } = useWorkspace();
  const props = { post, onClose: () => onChange(null) };
  if (kind === 'report') return <ReportMenu {...props} />;
  if (kind === 'editReply') return <ReplySheet {...props} />;
  return post.authorId === uid ? (
    <OwnPostMenu {...props} onEditReply={() => onChange({ kind: 'editReply', post })} />
  ) : (
    <OtherPostMenu {...props} onReport={() => onChange({ kind: 'report', post })} />
  );
}
