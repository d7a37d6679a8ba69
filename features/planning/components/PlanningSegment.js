import { StyleSheet } from 'react-native';
import ScrollContent from '../../../components/ScrollContent';
import { SPACING } from '../../../constants/layout';
import { PLANNING_LISTS } from './planningLists';
import PlanningSection from './PlanningSection';

export default function PlanningSegment({ project }) {
  return (
    <ScrollContent gap="sm" contentStyle={styles.content}>
      {Object.entries(PLANNING_LISTS).map(([collection, List]) => (
        <List key={collection} project={project} Layout={PlanningSection} />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.xs } });
