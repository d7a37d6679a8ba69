import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import SyncBadge from '../../../components/SyncBadge';
import TextButton from '../../../components/TextButton';
import { SPACING } from '../../../constants/layout';
import {
  countDaysUntilPurge,
  RETENTION_DAY_COUNT,
  selectDeletedProjects,
} from '../../../domain/deletedProjects';
import { useStableSelector } from '../../../hooks/useRecords';
import { useToast } from '../../../hooks/useToast';
import { formatCount, joinCaption } from '../../../utils/text';
import { useActivationCommand } from '../hooks/useActivationCommand';
import { restoreProject } from '../services/lifecycleCommands';

const URGENT_DAY_COUNT = 3;

function DeletedProjectRow({ project, onRestore }) {
  const dayCount = countDaysUntilPurge(project);
  const timeLeft = dayCount === 0 ? 'About to be removed' : `${formatCount(dayCount, 'day')} left`;
  return (
    <ListRow
      title={project.title}
      subtitle={joinCaption(timeLeft, project.clientName)}
      subtitleColor={dayCount <= URGENT_DAY_COUNT ? 'danger' : 'muted'}
      trailing={<SyncBadge collection="projects" id={project.id} />}
      trailingControl={
        <TextButton
          label="Restore"
          aria-label={`Restore ${project.title}`}
          style={styles.restore}
          onPress={() => onRestore(project)}
        />
      }
    />
  );
}

export default function DeletedProjectList() {
  const navigation = useNavigation();
  const showToast = useToast();
  const projects = useStableSelector(selectDeletedProjects);
  const { activate, upgradeSheet } = useActivationCommand(restoreProject);

  async function handleRestore(project) {
    if (!(await activate(project))) return;
    const openProject = () => navigation.navigate('Project', { projectId: project.id });
    showToast({
      message: `Restored “${project.title}”`,
      action: { label: 'Open', onPress: openProject },
    });
  }

  if (projects.length === 0) {
    return (
      <EmptyState
        icon="trash-outline"
        tone="grey"
        title="Nothing deleted"
        message={`A project you delete waits here for ${RETENTION_DAY_COUNT} days, in case you want it back.`}
        style={styles.empty}
      />
    );
  }
  return (
    <>
      <CardList
        items={projects}
        renderRow={(project) => <DeletedProjectRow project={project} onRestore={handleRestore} />}
        ListHeaderComponent={
          <Notice
            message={`After ${RETENTION_DAY_COUNT} days a project is removed for good, with its quotes, photos, files and logged time.`}
            style={styles.notice}
          />
        }
      />
      {upgradeSheet}
    </>
  );
}

const styles = StyleSheet.create({
  restore: { paddingHorizontal: 10 },
  notice: { marginBottom: SPACING.md },
  empty: { marginTop: SPACING.xxl },
});
