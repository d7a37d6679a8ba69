import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from '../../../hooks/useSession';
import { useThreads } from '../hooks/useThreads';
import PagedList from './PagedList';
import PostSheets from './PostSheets';
import ThreadCard from './ThreadCard';

export default function ForumList() {
  const navigation = useNavigation();
  const threads = useThreads();
  const [sheet, setSheet] = useState(null);
  const openMenu = (post) => setSheet({ kind: 'menu', post });
  const listRef = useRef(null);
  const { uid } = useWorkspace();
  const [newestThread] = threads.items;
  const newestOwnThreadId = newestThread?.authorId === uid ? newestThread.id : null;

  // Brings a thread that the user has just posted into view.
  useEffect(() => {
    if (newestOwnThreadId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestOwnThreadId]);

  return (
    <>
      <PagedList
        ref={listRef}
        list={threads}
        renderCard={(post) => <ThreadCard post={post} onOpenMenu={openMenu} />}
        refreshing={threads.isRefreshing}
        onRefresh={threads.refresh}
        noun="the forum"
        emptyState={{
          icon: 'chatbubbles-outline',
          title: 'No posts yet',
          message: 'Ask other tradespeople a question, or share what worked on a job.',
          action: { label: 'Write the first post', onPress: () => navigation.navigate('PostForm') },
        }}
      />
      {sheet && <PostSheets sheet={sheet} onChange={setSheet} />}
    </>
  );
}
