import ArticleScreen from '../../screens/ArticleScreen';
import BlockedUsersScreen from '../../screens/BlockedUsersScreen';
import CommunityGuidelinesScreen from '../../screens/CommunityGuidelinesScreen';
import PostFormScreen from '../../screens/PostFormScreen';
import ThreadScreen from '../../screens/ThreadScreen';

export const memberRoutes = {
  Thread: ThreadScreen,
  PostForm: PostFormScreen,
  Article: ArticleScreen,
  CommunityGuidelines: CommunityGuidelinesScreen,
  BlockedUsers: BlockedUsersScreen,
};
