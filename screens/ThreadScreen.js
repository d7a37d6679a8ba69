import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ThreadView from '../features/community/components/ThreadView';

export default function ThreadScreen({ navigation, route }) {
  const { post, startsWithReply } = route.params;
  const header = (
    <ScreenHeader title="Thread">
      <IconButton
        icon="information-circle-outline"
        label="Community guidelines"
        onPress={() => navigation.navigate('CommunityGuidelines')}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <ThreadView key={post.id} listedPost={post} startsWithReply={startsWithReply} />
    </Screen>
  );
}
