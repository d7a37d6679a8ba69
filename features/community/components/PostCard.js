import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import { SPACING } from '../../../constants/layout';
import { useContactActions } from '../../../hooks/useContactActions';
import { useServices } from '../../../hooks/useServices';
import PostByline from './PostByline';

function HiddenPostNotice() {
  const { supportEmail } = useServices().config;
  const { startEmail } = useContactActions();
  return (
    <Notice
      kind="warning"
      icon="eye-off-outline"
      message="Hidden after reports from other members. Only you can see it."
      action={{ label: 'Ask for a review', onPress: () => startEmail(supportEmail) }}
      style={styles.notice}
    />
  );
}

/** A post's byline and moderation state above `children`. */
export default function PostCard({ post, onOpenMenu, style, children }) {
  return (
    <Card isPadded style={[styles.card, style]}>
      <PostByline post={post} onOpenMenu={onOpenMenu} />
      {post.hidden && <HiddenPostNotice />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, gap: 0 },
  notice: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
