import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Notice from '../../../components/Notice';
import { SPACING } from '../../../constants/layout';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useRecords } from '../../../hooks/useRecords';
import { sortItems } from '../../../utils/collections';
import { useImagePicker } from '../../photos/hooks/useImagePicker';
import { addFloorplan } from '../services/floorplanCommands';
import FloorplanRow from './FloorplanRow';

const LIST = {
  collection: 'floorplans',
  title: 'Floorplans',
  itemName: 'floorplan',
  icon: 'map-outline',
  purpose: 'Photograph a drawing and pin notes to it.',
  previewCount: 2,
};

export default function FloorplanList({ project, Layout }) {
  const navigation = useNavigation();
  const { canManage } = useProjectAccess(project);
  const records = useRecords('floorplans', project.id);
  const floorplans = useMemo(() => sortItems(records, ({ createdAt }) => createdAt), [records]);
  const [add, isAdding] = useBusyCommand(addFloorplan);
  const openFloorplan = (floorplanId) =>
    navigation.navigate('Floorplan', { projectId: project.id, floorplanId });

  const picker = useImagePicker({
    title: 'Add a floorplan',
    target: { collection: 'floorplans', projectId: project.id },
    onPick: async ({ uris }) => {
      const { isSuccess, value: floorplanId } = await add(project.id, uris[0]);
      if (isSuccess) openFloorplan(floorplanId);
    },
  });

  return (
    <Layout
      list={LIST}
      project={project}
      items={floorplans}
      renderRow={(floorplan) => (
        <FloorplanRow floorplan={floorplan} onPress={() => openFloorplan(floorplan.id)} />
      )}
      onAdd={canManage ? picker.chooseSource : undefined}
    >
      {isAdding && (
        <Notice icon="hourglass-outline" message="Adding the floorplan…" style={styles.notice} />
      )}
      {picker.sheet}
    </Layout>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.sm } });
