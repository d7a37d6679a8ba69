import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import Notice from '../../../components/Notice';
import SectionHeader from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/layout';
import { useBlockedUserIds } from '../hooks/useForumRecords';
import { useThread } from '../hooks/useThread';
import FullPostCard from './FullPostCard';
import GuidelinesGate from './GuidelinesGate';
import PagedList from './PagedList';
import PostSheets from './PostSheets';
import RemovedPostCard from './RemovedPostCard';
import ReplySheet from './ReplySheet';

function getRemovalReason(post, blockedUserIds) {
  if (!post) return 'hidden';
  if (post.deleted) return 'deleted';
  return blockedUserIds.includes(post.authorId) ? 'blocked' : null;
}

/** `listedPost` is the first post as the forum listed it, shown until the server answers. */
export default function ThreadView({ listedPost, startsWithReply = false }) {
  const { firstPost, replies } = useThread(listedPost);
  const removalReason = getRemovalReason(firstPost, useBlockedUserIds());
  const canReply = !removalReason && !firstPost.hidden;
  const listRef = useRef(null);
  const [isReplying, setIsReplying] = useState(startsWithReply);
  const [sheet, setSheet] = useState(null);
  const openMenu = (post) => setSheet({ kind: 'menu', post });
  const closeReply = () => setIsReplying(false);

  function handleReplySaved() {
    closeReply();
    // The reply is laid out on the next frame.
    requestAnimationFrame(() => listRef.current?.scrollToEnd());
  }

  const header = (
    <View style={styles.header}>
      {removalReason ? (
        <RemovedPostCard reason={removalReason} />
      ) : (
        <FullPostCard post={firstPost} onOpenMenu={openMenu} />
      )}
      <SectionHeader title="Replies" detail={replies.isComplete && replies.items.length} />
      {replies.status === 'offline' && replies.items.length > 0 && (
        <Notice
          icon="cloud-offline-outline"
          message="Other people’s replies load when you’re back online."
          style={styles.notice}
        />
      )}
    </View>
  );

  return (
    <>
      <PagedList
        ref={listRef}
        list={replies}
        header={header}
        renderCard={(post) => <FullPostCard post={post} onOpenMenu={openMenu} />}
        noun="the replies"
        emptyState={{
          icon: 'chatbubble-outline',
          title: canReply ? 'No replies yet' : 'No replies',
          message: canReply ? 'Been there before? Say what worked.' : '',
        }}
      />
      {canReply && (
        <Footer>
          <Button
            label="Write a reply"
            icon="chatbubble-outline"
            onPress={() => setIsReplying(true)}
          />
        </Footer>
      )}
      {isReplying && (
        <GuidelinesGate onDecline={closeReply}>
          <ReplySheet threadId={listedPost.id} onSaved={handleReplySaved} onClose={closeReply} />
        </GuidelinesGate>
      )}
      {sheet && <PostSheets sheet={sheet} onChange={setSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  notice: { marginBottom: SPACING.md },
});
