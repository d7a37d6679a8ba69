import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import ListRow from '../../../components/ListRow';
import MediaImage from '../../../components/MediaImage';
import Section from '../../../components/Section';
import UploadBadge from '../../../components/UploadBadge';
import { SPACING } from '../../../constants/layout';
import { selectHandoverPhotos } from '../../../domain/handover';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStableSelector } from '../../../hooks/useRecords';
import { formatCount } from '../../../utils/text';

/** Without `onPress` the sign-off is final. */
function SavedSignOff({ feedback, onPress }) {
  const { formatDate } = useFormatters();
  return (
    <>
      <MediaImage
        storageKey={feedback.storageKey}
        uploadState={feedback.uploadState}
        label="Client’s signature"
        contentFit="contain"
        style={styles.signature}
      />
      <ListRow
        title={feedback.signerName}
        subtitle={`Signed ${formatDate(feedback.signedDate)}`}
        trailing={<UploadBadge record={feedback} />}
        hasChevron={Boolean(onPress)}
        onPress={onPress}
      />
    </>
  );
}

export default function HandoverSection({ project, feedback, canManage }) {
  const navigation = useNavigation();
  const photoCount = useStableSelector((state) => selectHandoverPhotos(state, project.id).length);
  const createOpener = (routeName) => () =>
    navigation.navigate(routeName, { projectId: project.id });
  const isSigned = Boolean(feedback?.storageKey);
  return (
    <Section title="Handover">
      <Card>
        {isSigned && (
          <SavedSignOff
            feedback={feedback}
            onPress={canManage ? createOpener('SignOff') : undefined}
          />
        )}
        {!isSigned && canManage && (
          <LinkRow
            icon="pencil-outline"
            tone="purple"
            title="Client sign-off"
            subtitle="Hand them the phone to sign"
            onPress={createOpener('SignOff')}
          />
        )}
        {canManage && (
          <LinkRow
            icon="images-outline"
            tone="orange"
            title="Photos to include"
            subtitle={
              photoCount === 0 ? 'None chosen' : `${formatCount(photoCount, 'photo')} chosen`
            }
            onPress={createOpener('HandoverPhotos')}
          />
        )}
        <LinkRow
          icon="document-text-outline"
          tone="blue"
          title="Handover PDF"
          subtitle="Preview it and send it to the client"
          onPress={createOpener('HandoverPreview')}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  signature: { width: 168, height: 84, marginLeft: SPACING.md, marginTop: SPACING.md },
});
