import IconTile from './IconTile';
import ListRow from './ListRow';

/** A ListRow with an icon tile that leads to another screen or sheet. */
export default function LinkRow({ icon, tone, ...props }) {
  return <ListRow leading={<IconTile icon={icon} tone={tone} />} hasChevron {...props} />;
}
