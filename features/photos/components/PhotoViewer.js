import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { useStableSelector } from '../../../hooks/useRecords';
import { selectPhotos } from '../services/photoLists';
import PhotoDetails from './PhotoDetails';
import PhotoPager from './PhotoPager';

/** The photos that existed at opening: one that arrives later would shift the page being viewed. */
function useViewedPhotos(projectId) {
  const photos = useStableSelector((state) => selectPhotos(state, projectId));
  const [openedIds] = useState(() => new Set(photos.map((photo) => photo.id)));
  return useMemo(() => photos.filter((photo) => openedIds.has(photo.id)), [photos, openedIds]);
}

export default function PhotoViewer({ project, initialPhotoId }) {
  const navigation = useNavigation();
  const pager = useRef(null);
  const photos = useViewedPhotos(project.id);
  const [pageIndex, setPageIndex] = useState(() =>
    photos.findIndex((photo) => photo.id === initialPhotoId),
  );
  const index = Math.min(Math.max(pageIndex, 0), photos.length - 1);

  if (photos.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Photos" />}>
        <EmptyState
          icon="image-outline"
          tone="grey"
          title="No photos left"
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const renderStepButton = (icon, label, targetIndex) => (
    <IconButton
      icon={icon}
      label={label}
      color="onNavy"
      disabled={!photos[targetIndex]}
      onPress={() => pager.current.showPage(targetIndex)}
    />
  );

  return (
    <Screen background="black" showsSyncBanner={false}>
      <StatusBar style="light" />
      <Row gap="xs" style={styles.header}>
        <IconButton icon="close" label="Close photo" color="onNavy" onPress={navigation.goBack} />
        <Text variant="section" role="heading" color="onNavy" isTabular style={styles.title}>
          {index + 1} of {photos.length}
        </Text>
        {renderStepButton('chevron-back', 'Previous photo', index - 1)}
        {renderStepButton('chevron-forward', 'Next photo', index + 1)}
      </Row>
      <PhotoPager ref={pager} photos={photos} index={index} onIndexChange={setPageIndex} />
      <PhotoDetails project={project} photo={photos[index]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: SPACING.sm },
  title: { flex: 1 },
});
