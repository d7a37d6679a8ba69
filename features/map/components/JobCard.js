import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ProgressBar from '../../../components/ProgressBar';
import QuickAction from '../../../components/QuickAction';
import Row from '../../../components/Row';
import StageBadge from '../../../components/StageBadge';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import { STAGE_TONES } from '../../../constants/colors';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { selectProjectProgress } from '../../../domain/projectProgress';
import { useCommand } from '../../../hooks/useCommand';
import { useContactActions } from '../../../hooks/useContactActions';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useIsProjectLoaded, useSelector } from '../../../hooks/useRecords';
import { formatCount, joinCaption } from '../../../utils/text';
import PermitWarningBadge from '../../permits/components/PermitWarningBadge';
import PhotoQuickAction from '../../photos/components/PhotoQuickAction';
import TimerQuickAction from '../../time/components/TimerQuickAction';

const openDirections = ({ services }, coordinate) =>
  services.device.links.openDirections(coordinate);

function describeProgress({ doneCount, totalCount }) {
  return totalCount === 0 ? 'No tasks' : `${doneCount} of ${formatCount(totalCount, 'task')}`;
}

export default function JobCard({ job, onClose }) {
  const { project, stage } = job;
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { startCall } = useContactActions();
  const showDirections = useCommand(openDirections);
  const { canContribute } = useProjectAccess(project);
  const isLoaded = useIsProjectLoaded(project.id);
  const progress = useSelector((state) => selectProjectProgress(state, project.id));
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Row align="flex-start">
          <Row wraps justify="space-between" style={styles.heading}>
            <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
              {project.title}
            </Text>
            <StageBadge stage={stage} />
          </Row>
          <IconButton
            icon="close"
            label="Close job card"
            color="secondary"
            style={styles.close}
            onPress={onClose}
          />
        </Row>
        <Text variant="caption" numberOfLines={2}>
          {joinCaption(project.clientName, project.address)}
        </Text>
      </View>
      <ProgressBar percent={progress.percent} label="Tasks done" tone={STAGE_TONES[stage]} />
      <Row wraps style={styles.status}>
        <Text variant="caption" style={styles.summary}>
          {joinCaption(
            isLoaded && describeProgress(progress),
            project.dueDate && `Due ${formatDate(project.dueDate)}`,
          )}
        </Text>
        <SyncBadge collection="projects" id={project.id} />
        <PermitWarningBadge project={project} showsDaysLeft />
      </Row>
      <Row align="stretch">
        <QuickAction
          icon="navigate-outline"
          label="Directions"
          onPress={() => showDirections({ lat: project.lat, lng: project.lng })}
        />
        {Boolean(project.clientPhone) && (
          <QuickAction
            icon="call-outline"
            label="Call"
            onPress={() => startCall(project.clientPhone)}
          />
        )}
        {canContribute && <PhotoQuickAction project={project} />}
        {canContribute && <TimerQuickAction project={project} />}
      </Row>
      <Button
        label="Open project"
        onPress={() => navigation.navigate('Project', { projectId: project.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  header: { gap: SPACING.xs },
  close: { margin: -10, marginLeft: -SPACING.sm },
  heading: { flex: 1, rowGap: SPACING.xs },
  title: { flexShrink: 1 },
  status: { minHeight: 24, rowGap: SPACING.xs },
  summary: { flexGrow: 1, flexShrink: 1 },
});
