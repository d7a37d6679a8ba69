import { StyleSheet } from 'react-native';
import ClosedProjectNotice from '../../../components/ClosedProjectNotice';
import ScrollContent from '../../../components/ScrollContent';
import { SPACING } from '../../../constants/layout';
import { PLANNING_LISTS } from './planningLists';
import PlanningSection from './PlanningSection';

export default function PlanningSegment({ project }) {
  return (
    <ScrollContent gap="sm" contentStyle={styles.content}>
      <ClosedProjectNotice project={project} style={styles.notice} />
      {Object.entries(PLANNING_LISTS).map(([collection, List]) => (
        <List key={collection} project={project} Layout={PlanningSection} />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs },
  notice: { marginTop: SPACING.md },
});
