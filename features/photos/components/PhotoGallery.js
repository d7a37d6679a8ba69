import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ProjectSubscreen from '../../../components/ProjectSubscreen';
import Row from '../../../components/Row';
import SectionHeader from '../../../components/SectionHeader';
import VirtualList from '../../../components/VirtualList';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useStableSelector } from '../../../hooks/useRecords';
import { formatCount } from '../../../utils/text';
import { useAddPhotos } from '../hooks/useAddPhotos';
import { useOpenPhoto } from '../hooks/useOpenPhoto';
import { GRID_COLUMN_COUNT, listGridItems, selectPhotos } from '../services/photoLists';
import PhotoTile from './PhotoTile';
import TileRow from './TileRow';

const getItemType = (item) => (item.date ? 'day' : 'row');
const getItemKey = (item) => item.id;

export default function PhotoGallery({ project }) {
  const { formatRelativeDate } = useFormatters();
  const { canContribute } = useProjectAccess(project);
  const photos = useStableSelector((state) => selectPhotos(state, project.id));
  const items = useMemo(() => listGridItems(photos), [photos]);
  const { openCamera, openLibrary, sheet } = useAddPhotos(project);
  const openPhoto = useOpenPhoto();

  const renderItem = ({ item }) =>
    item.date ? (
      <SectionHeader
        title={formatRelativeDate(item.date)}
        detail={formatCount(item.photoCount, 'photo')}
      />
    ) : (
      <TileRow columnCount={GRID_COLUMN_COUNT} style={styles.row}>
        {/* Index keys let FlashList recycle the tiles. */}
        {item.photos.map((photo, index) => (
          <PhotoTile key={index} photo={photo} onPress={openPhoto} />
        ))}
      </TileRow>
    );

  const footer = canContribute && (
    <Row align="stretch">
      <Button
        label="Library"
        icon="images-outline"
        variant="secondary"
        style={styles.button}
        onPress={openLibrary}
      />
      <Button label="Camera" icon="camera-outline" style={styles.button} onPress={openCamera} />
    </Row>
  );

  return (
    <ProjectSubscreen project={project} title="Photos" footer={footer}>
      <VirtualList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon="camera-outline"
            title="No photos"
            message="Photograph the work before it’s covered up."
          />
        }
      />
      {sheet}
    </ProjectSubscreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
  row: { paddingBottom: SPACING.sm },
  button: { flex: 1 },
});
