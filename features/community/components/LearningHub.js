import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import SearchField from '../../../components/forms/SearchField';
import LinkRow from '../../../components/LinkRow';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { formatReadingTime, groupArticlesByTopic, searchArticles } from '../../../domain/articles';
import { useCompany } from '../../../hooks/useRecords';
import { useCachedList } from '../hooks/useCachedList';
import ListPlaceholder from './ListPlaceholder';
import OutdatedListNotice from './OutdatedListNotice';
import { getTopicStyle } from './topicStyles';

const EMPTY_STATE = {
  icon: 'school-outline',
  title: 'No guides yet',
  message: 'Short guides for each trade will appear here. Pull down to check again.',
};

const toListItems = ({ topic, articles }) => [
  { id: `topic:${topic}`, sectionHeader: { title: topic, detail: articles.length } },
  ...articles,
];

export default function LearningHub() {
  const navigation = useNavigation();
  const list = useCachedList('learning');
  const tradeIds = useCompany()?.trades ?? [];
  const [query, setQuery] = useState('');
  const groups = groupArticlesByTopic(searchArticles(list.items, query), tradeIds);
  const hasArticles = list.items.length > 0;

  const renderRow = (article) => (
    <LinkRow
      title={article.title}
      subtitle={formatReadingTime(article)}
      {...getTopicStyle(article.topic)}
      onPress={() => navigation.navigate('Article', { article })}
    />
  );
  const placeholder = hasArticles ? (
    <EmptyState
      icon="search-outline"
      tone="grey"
      title="No guides match"
      message="Try a shorter word, or the name of a trade."
    />
  ) : (
    <ListPlaceholder list={list} noun="the guides" emptyState={EMPTY_STATE} />
  );

  return (
    <>
      {hasArticles && (
        <SearchField
          placeholder="Search guides"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <CardList
        items={groups.flatMap(toListItems)}
        renderRow={renderRow}
        ListHeaderComponent={<OutdatedListNotice list={list} />}
        ListEmptyComponent={placeholder}
        refreshing={list.isRefreshing}
        onRefresh={list.refresh}
        keyboardDismissMode="on-drag"
        contentContainerStyle={hasArticles ? styles.underSearch : styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { margin: PAGE_MARGIN, marginBottom: SPACING.xs },
  content: { padding: PAGE_MARGIN },
  underSearch: { padding: PAGE_MARGIN, paddingTop: SPACING.xs },
});
