import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Footer from '../../../components/Footer';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import Text from '../../../components/Text';
import TextButton from '../../../components/TextButton';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { formatCount } from '../../../utils/text';

/** One of PLANNING_LISTS as a whole, virtualized screen. */
export default function PlanningPage({
  list,
  project,
  items,
  detail = formatCount(items.length, list.itemName),
  filter,
  noMatchesMessage,
  renderRow,
  onAdd,
  children,
}) {
  const navigation = useNavigation();
  const { title, itemName, icon, purpose } = list;

  // Opened from the calendar there is no dashboard to return to, and popTo replaces this screen.
  function openProject() {
    const params = { projectId: project.id, segment: 'planning' };
    navigation.popTo('Project', params);
  }

  const header = (
    <>
      <ScreenHeader title={title}>
        <TextButton label="Open project" style={styles.link} onPress={openProject} />
      </ScreenHeader>
      <Row style={styles.summary}>
        <Text variant="caption" numberOfLines={2} style={styles.caption}>
          {project.title} · {detail}
        </Text>
        {filter}
      </Row>
    </>
  );
  const emptyState = noMatchesMessage ? (
    <EmptyState icon={icon} tone="grey" title="Nothing here" message={noMatchesMessage} />
  ) : (
    <EmptyState icon={icon} title={`No ${itemName}s yet`} message={onAdd && purpose} />
  );
  return (
    <Screen header={header}>
      <CardList items={items} renderRow={renderRow} ListEmptyComponent={emptyState} />
      {onAdd && (
        <Footer>
          <Button label={`Add ${itemName}`} icon="add" onPress={onAdd} />
        </Footer>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: SPACING.sm },
  summary: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.sm },
  caption: { flex: 1 },
});
