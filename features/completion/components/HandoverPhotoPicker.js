import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Footer from '../../../components/Footer';
import SectionHeader from '../../../components/SectionHeader';
import VirtualList from '../../../components/VirtualList';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { selectCandidatePhotos, selectHandoverPhotos } from '../../../domain/handover';
import { useCommand } from '../../../hooks/useCommand';
import { useSelector } from '../../../hooks/useRecords';
import PhotoTile from '../../photos/components/PhotoTile';
import {
  chooseLatestHandoverPhotos,
  clearHandoverPhotos,
  MAX_HANDOVER_PHOTO_COUNT,
  toggleHandoverPhoto,
} from '../services/completionCommands';

const COLUMN_COUNT = 3;

/** Each tap is saved at once, so leaving loses nothing. */
export default function HandoverPhotoPicker({ project }) {
  const navigation = useNavigation();
  const photos = useSelector((state) => selectCandidatePhotos(state, project.id));
  const chosenPhotos = useSelector((state) => selectHandoverPhotos(state, project.id));
  const toggle = useCommand(toggleHandoverPhoto);
  const chooseLatest = useCommand(chooseLatestHandoverPhotos);
  const clear = useCommand(clearHandoverPhotos);
  const togglePhoto = useCallback((photo) => toggle(project, photo), [toggle, project]);

  if (photos.length === 0) {
    const openOverview = () =>
      navigation.popTo('Project', { projectId: project.id, segment: 'overview' });
    return (
      <EmptyState
        icon="images-outline"
        title="No photos yet"
        message="Add photos of the finished work in Overview, then choose them here."
        action={{ label: 'Go to Overview', onPress: openOverview }}
        style={styles.empty}
      />
    );
  }

  const chooseAction = {
    label:
      photos.length > MAX_HANDOVER_PHOTO_COUNT
        ? `Latest ${MAX_HANDOVER_PHOTO_COUNT}`
        : 'Choose all',
    onPress: () => chooseLatest(project),
  };
  const clearAction = { label: 'Clear', onPress: () => clear(project) };
  return (
    <>
      <View style={styles.header}>
        <SectionHeader
          title="Chosen"
          detail={`${chosenPhotos.length} of ${photos.length}`}
          action={chosenPhotos.length === 0 ? chooseAction : clearAction}
        />
      </View>
      <VirtualList
        data={photos}
        extraData={chosenPhotos}
        numColumns={COLUMN_COUNT}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <PhotoTile
              photo={item}
              isSelected={chosenPhotos.includes(item)}
              onPress={togglePhoto}
            />
          </View>
        )}
        contentContainerStyle={styles.grid}
      />
      <Footer>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  empty: { marginTop: SPACING.xxl },
  header: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xs },
  grid: { paddingHorizontal: PAGE_MARGIN - SPACING.xs, paddingBottom: PAGE_MARGIN },
  cell: { flexDirection: 'row', padding: SPACING.xs },
});
