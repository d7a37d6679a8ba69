import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import ScrollContent from '../../../components/ScrollContent';
import Text from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { useContactActions } from '../../../hooks/useContactActions';
import ArticleByline from './ArticleByline';

// An unknown type, from a newer publisher, reads as a paragraph.
function ArticleBlock({ block: { type, text, marker } }) {
  if (type === 'note') return <Notice message={text} />;
  if (type === 'heading') {
    return (
      <Text variant="heading" role="heading" style={styles.heading}>
        {text}
      </Text>
    );
  }
  return (
    <Row align="flex-start">
      {Boolean(marker) && (
        <Text color="accent" weight="semibold" isTabular style={[styles.prose, styles.marker]}>
          {marker}
        </Text>
      )}
      <Text selectable style={[styles.prose, styles.text]}>
        {text}
      </Text>
    </Row>
  );
}

export default function ArticleReader({ article }) {
  const { openUrl } = useContactActions();
  return (
    <>
      <ScrollContent>
        <ArticleByline article={article} />
        <Text variant="tabTitle" role="heading" selectable>
          {article.title}
        </Text>
        {Boolean(article.sourceName) && (
          <Text variant="label" color="muted">
            {`From ${article.sourceName}`}
          </Text>
        )}
        {Boolean(article.summary) && (
          <Text color="secondary" selectable style={styles.summary}>
            {article.summary}
          </Text>
        )}
        {article.blocks.map((block, index) => (
          <ArticleBlock key={index} block={block} />
        ))}
      </ScrollContent>
      {Boolean(article.url) && (
        <Footer>
          <Button
            label="Read the full story"
            icon="open-outline"
            onPress={() => openUrl(article.url)}
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { fontSize: 17, lineHeight: 26 },
  heading: { marginTop: SPACING.sm },
  prose: { fontSize: 16, lineHeight: 25 },
  marker: { minWidth: SPACING.lg },
  text: { flex: 1 },
});
