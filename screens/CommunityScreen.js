import { useState } from 'react';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import SegmentTabs from '../components/SegmentTabs';
import TabHeader from '../components/TabHeader';
import ForumList from '../features/community/components/ForumList';
import LearningHub from '../features/community/components/LearningHub';
import NewsList from '../features/community/components/NewsList';

const SEGMENTS = [
  { id: 'forum', label: 'Forum', Content: ForumList },
  { id: 'news', label: 'News', Content: NewsList },
  { id: 'learning', label: 'Learning', Content: LearningHub },
];

export default function CommunityScreen({ navigation }) {
  const [segmentId, setSegmentId] = useState('forum');
  const { Content } = SEGMENTS.find((segment) => segment.id === segmentId);

  function startThread() {
    setSegmentId('forum');
    navigation.navigate('PostForm');
  }

  const header = (
    <>
      <TabHeader title="Community">
        <IconButton icon="create-outline" label="New post" size={24} onPress={startThread} />
      </TabHeader>
      <SegmentTabs segments={SEGMENTS} value={segmentId} onChange={setSegmentId} />
    </>
  );
  return (
    <Screen header={header}>
      <Content />
    </Screen>
  );
}
