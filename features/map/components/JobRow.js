import { StyleSheet, View } from 'react-native';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import StageBadge from '../../../components/StageBadge';
import { COLORS, STAGE_TONES } from '../../../constants/colors';
import { STAGES } from '../../../domain/stages';

export default function JobRow({ job, onPress }) {
  const { project, stage } = job;
  return (
    <View style={styles.row}>
      <ListRow
        aria-label={`${project.title}, ${project.address}, ${STAGES[stage].label}`}
        title={project.title}
        subtitle={project.address}
        leading={<IconTile icon={`${STAGES[stage].icon}-outline`} tone={STAGE_TONES[stage]} />}
        trailing={<StageBadge stage={stage} />}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: COLORS.divider },
});
