import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ArticleReader from '../features/community/components/ArticleReader';

const TITLES = { news: 'News', learning: 'Learning' };

export default function ArticleScreen({ route }) {
  const { article } = route.params;
  return (
    <Screen header={<ScreenHeader title={TITLES[article.kind]} />} background="card">
      <ArticleReader article={article} />
    </Screen>
  );
}
