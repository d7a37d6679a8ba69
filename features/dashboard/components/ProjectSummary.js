import { StyleSheet, View } from 'react-native';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import StageBadge from '../../../components/StageBadge';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import { STAGE_TONES } from '../../../constants/colors';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { selectProjectProgress, selectProjectStage } from '../../../domain/projectProgress';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSelector } from '../../../hooks/useRecords';
import { joinCaption } from '../../../utils/text';
import PermitWarningBadge from '../../permits/components/PermitWarningBadge';

// The summary never scrolls away, so larger text would leave little room for the segment.
const MAX_FONT_SCALE = 1.3;

export default function ProjectSummary({ project }) {
  const { formatDate } = useFormatters();
  const stage = useSelector((state) => selectProjectStage(state, project));
  const percent = useSelector((state) => selectProjectProgress(state, project.id).percent);
  return (
    <View style={styles.summary}>
      <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {joinCaption(
          project.address || 'Pinned on the map',
          project.dueDate && `Due ${formatDate(project.dueDate)}`,
        )}
      </Text>
      <Row>
        <Row wraps style={styles.badges}>
          <StageBadge stage={stage} />
          <PermitWarningBadge project={project} />
          <SyncBadge collection="projects" id={project.id} />
        </Row>
        <Text variant="chip" weight="semibold" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {percent}%
        </Text>
      </Row>
      <ProgressBar percent={percent} label="Tasks done" tone={STAGE_TONES[stage]} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.xs },
  badges: { flex: 1 },
});
