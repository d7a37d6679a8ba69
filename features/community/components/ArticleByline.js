import { StyleSheet } from 'react-native';
import Badge from '../../../components/Badge';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { formatReadingTime } from '../../../domain/articles';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatAge } from '../services/formatAge';
import { getTopicStyle } from './topicStyles';

export default function ArticleByline({ article }) {
  const formatters = useFormatters();
  const caption =
    article.kind === 'news'
      ? formatAge(article.publishedAt, formatters)
      : formatReadingTime(article);
  return (
    <Row wraps>
      <Badge label={article.topic} {...getTopicStyle(article.topic)} />
      <Text variant="caption" style={styles.caption}>
        {caption}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
