import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/layout';
import { selectRecords } from '../../../domain/records/selectors';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useSelector } from '../../../hooks/useRecords';
import { useAddPhotos } from '../hooks/useAddPhotos';
import { useOpenPhoto } from '../hooks/useOpenPhoto';
import { selectRecentPhotos } from '../services/photoLists';
import PhotoTile from './PhotoTile';
import TileRow from './TileRow';

const COLUMN_COUNT = 4;

function AddTile({ icon, label, caption, onPress }) {
  return (
    <Touchable aria-label={label} style={styles.addTile} onPress={onPress}>
      <Icon name={icon} size={24} color="accent" />
      {caption && (
        <Text variant="badge" color="accent" maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

/** The camera and the latest photos, on the overview. */
export default function PhotoSection({ project }) {
  const navigation = useNavigation();
  const { canContribute } = useProjectAccess(project);
  const photos = useSelector((state) => selectRecentPhotos(state, project.id));
  const photoCount = useSelector((state) => selectRecords(state, 'photos', project.id).length);
  const { openCamera, openLibrary, sheet } = useAddPhotos(project);
  const openPhoto = useOpenPhoto();
  const hasRoomForLibrary = photos.length + 2 <= COLUMN_COUNT;
  return (
    <Section
      title="Photos"
      detail={photoCount}
      action={
        photoCount > 0 && {
          label: 'See all',
          accessibilityLabel: 'See all photos',
          onPress: () => navigation.navigate('Photos', { projectId: project.id }),
        }
      }
    >
      {canContribute || photoCount > 0 ? (
        <TileRow columnCount={COLUMN_COUNT}>
          {canContribute && (
            <AddTile
              icon="camera-outline"
              label="Take a photo"
              caption={hasRoomForLibrary && 'Camera'}
              onPress={openCamera}
            />
          )}
          {canContribute && hasRoomForLibrary && (
            <AddTile
              icon="images-outline"
              label="Choose from library"
              caption="Library"
              onPress={openLibrary}
            />
          )}
          {photos.map((photo) => (
            <PhotoTile key={photo.id} photo={photo} onPress={openPhoto} />
          ))}
        </TileRow>
      ) : (
        <Card isPadded>
          <Text color="muted">No photos were taken on this project.</Text>
        </Card>
      )}
      {sheet}
    </Section>
  );
}

const styles = StyleSheet.create({
  addTile: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.inputBorder,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.card,
  },
});
