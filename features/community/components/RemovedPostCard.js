import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';

const REASONS = {
  deleted: {
    icon: 'trash-outline',
    title: 'This post was deleted',
    subtitle: 'Replies to it can still be read.',
  },
  hidden: {
    icon: 'eye-off-outline',
    title: 'This post is no longer available',
    subtitle: 'It was removed, or hidden after reports.',
  },
  blocked: {
    icon: 'ban-outline',
    title: 'You blocked this member',
    subtitle: 'Unblock them in Settings to see their posts.',
  },
};

/** Stands in for a thread's first post. `reason` is a key of REASONS. */
export default function RemovedPostCard({ reason, onPress }) {
  const { icon, title, subtitle } = REASONS[reason];
  return (
    <Card>
      <ListRow
        title={title}
        titleColor="secondary"
        subtitle={subtitle}
        leading={<IconTile icon={icon} />}
        hasChevron={Boolean(onPress)}
        onPress={onPress}
      />
    </Card>
  );
}
