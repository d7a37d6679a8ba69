import { StyleSheet, View } from 'react-native';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import StageBadge from '../../../components/StageBadge';
import { COLORS, STAGE_TONES } from '../../../constants/colors';
import { getStreetLine } from '../../../domain/addresses';
import { formatDistance, getDistanceMeters } from '../../../domain/geography';
import { STAGES } from '../../../domain/stages';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUser } from '../../../hooks/useRecords';
import { joinCaption } from '../../../utils/text';
import { useIsNarrow } from '../hooks/useIsNarrow';

export default function JobRow({ job, position, onPress }) {
  const { project, stage } = job;
  const { formatNumber } = useFormatters();
  const units = useUser()?.units;
  const isNarrow = useIsNarrow();
  const caption = joinCaption(
    getStreetLine(project.address) || project.clientName,
    position && formatDistance(getDistanceMeters(position, job), units, formatNumber),
  );
  return (
    <View style={styles.row}>
      <ListRow
        aria-label={`${project.title}, ${caption}, ${STAGES[stage].label}`}
        title={project.title}
        subtitle={caption}
        leading={<IconTile icon={`${STAGES[stage].icon}-outline`} tone={STAGE_TONES[stage]} />}
        trailing={!isNarrow && <StageBadge stage={stage} />}
        onPress={onPress}
      />
      <View style={styles.divider} />
    </View>
  );
}

const styles = StyleSheet.create({
  // With ListRow's own padding, this makes up the page margin.
  row: { paddingHorizontal: 2 },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: COLORS.divider },
});
