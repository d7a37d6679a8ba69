import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useCachedList } from '../hooks/useCachedList';
import ArticleByline from './ArticleByline';
import PagedList from './PagedList';

function NewsCard({ article }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Article', { article })}>
      <Card isPadded>
        <ArticleByline article={article} />
        <Text variant="section" numberOfLines={4}>
          {article.title}
        </Text>
        {Boolean(article.summary) && (
          <Text color="secondary" numberOfLines={2}>
            {article.summary}
          </Text>
        )}
        <Text variant="label" color="muted">
          {article.sourceName}
        </Text>
      </Card>
    </Touchable>
  );
}

export default function NewsList() {
  const news = useCachedList('news');
  return (
    <PagedList
      list={news}
      renderCard={(article) => <NewsCard article={article} />}
      refreshing={news.isRefreshing}
      onRefresh={news.refresh}
      noun="the news"
      emptyState={{
        icon: 'newspaper-outline',
        title: 'No news yet',
        message: 'Headlines from the trade press will appear here. Pull down to check again.',
      }}
    />
  );
}
