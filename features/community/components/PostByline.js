import { StyleSheet } from 'react-native';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord } from '../../../hooks/useRecords';
import { joinCaption } from '../../../utils/text';
import { formatAge } from '../services/formatAge';

export default function PostByline({ post, onOpenMenu }) {
  const formatters = useFormatters();
  const isReported = Boolean(useRecord('reports', post.id));
  const isEdited = post.fieldGroupUpdatedAt.content > post.createdAt;
  return (
    <Row>
      <Avatar name={post.authorName} size={30} />
      <Row wraps style={styles.details}>
        <Text variant="chip" weight="semibold" numberOfLines={1} style={styles.name}>
          {post.authorName}
        </Text>
        <Text variant="caption">
          {joinCaption(formatAge(post.postedAt, formatters), isEdited && 'Edited')}
        </Text>
        <SyncBadge collection="forumPosts" id={post.id} />
        {isReported && <Badge label="Reported" tone="yellow" />}
      </Row>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for post by ${post.authorName}`}
        color="muted"
        size={18}
        style={styles.menu}
        onPress={() => onOpenMenu(post)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, rowGap: 2, paddingVertical: SPACING.xs },
  name: { maxWidth: '100%' },
  menu: { marginRight: -SPACING.md },
});
