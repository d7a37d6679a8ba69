import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import TextButton from '../../../components/TextButton';

/** The first rows of one of PLANNING_LISTS, with a link to the rest. */
export default function PlanningSection({
  list,
  project,
  items,
  detail = items.length,
  renderRow,
  onAdd,
  children,
}) {
  const navigation = useNavigation();
  const { collection, title, itemName, icon, purpose, previewCount } = list;
  return (
    <Section
      title={title}
      detail={items.length > 0 && detail}
      action={onAdd && { label: 'Add', accessibilityLabel: `Add ${itemName}`, onPress: onAdd }}
    >
      <Card>
        {items.length === 0 && (
          <ListRow
            title={onAdd ? `No ${itemName}s yet` : `No ${itemName}s`}
            subtitle={onAdd && purpose}
            subtitleLineCount={0}
            leading={<IconTile icon={icon} />}
            onPress={onAdd}
          />
        )}
        {items.slice(0, previewCount).map((item) => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
        {items.length > previewCount && (
          <TextButton
            label={`See all ${items.length} ${itemName}s`}
            onPress={() =>
              navigation.navigate('PlanningList', { projectId: project.id, collection })
            }
          />
        )}
      </Card>
      {children}
    </Section>
  );
}
