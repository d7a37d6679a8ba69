import { StyleSheet } from 'react-native';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import PostCard from './PostCard';

export default function FullPostCard({ post, onOpenMenu }) {
  return (
    <PostCard post={post} onOpenMenu={onOpenMenu}>
      {Boolean(post.title) && (
        <Text variant="title" role="heading" selectable style={styles.title}>
          {post.title}
        </Text>
      )}
      <Text selectable>{post.body}</Text>
    </PostCard>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.xs, marginBottom: SPACING.sm } });
