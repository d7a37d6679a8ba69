import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import Touchable from '../../../components/Touchable';
import { SPACING, TOUCH_TARGET } from '../../../constants/layout';
import PostCard from './PostCard';
import RemovedPostCard from './RemovedPostCard';

// More than four lines hold, so that layout and screen readers skip the rest of a long body.
const EXCERPT_LENGTH = 280;

export default function ThreadCard({ post, onOpenMenu }) {
  const navigation = useNavigation();
  const openThread = (options) => navigation.navigate('Thread', { post, ...options });
  if (post.deleted) return <RemovedPostCard reason="deleted" onPress={openThread} />;
  return (
    <PostCard post={post} onOpenMenu={onOpenMenu} style={!post.hidden && styles.aboveReply}>
      <Touchable style={styles.content} onPress={openThread}>
        {Boolean(post.title) && (
          <Text variant="section" numberOfLines={3} style={styles.title}>
            {post.title}
          </Text>
        )}
        <Text color="secondary" numberOfLines={4}>
          {post.body.replace(/\s+/g, ' ').slice(0, EXCERPT_LENGTH)}
        </Text>
      </Touchable>
      {!post.hidden && (
        <TextButton
          label="Reply"
          aria-label={`Reply to ${post.authorName}`}
          icon="chatbubble-outline"
          style={styles.reply}
          onPress={() => openThread({ startsWithReply: true })}
        />
      )}
    </PostCard>
  );
}

const styles = StyleSheet.create({
  aboveReply: { paddingBottom: 0 },
  content: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: SPACING.xs },
  title: { fontSize: 17, lineHeight: 23 },
  reply: { alignSelf: 'flex-start', gap: 6 },
});
