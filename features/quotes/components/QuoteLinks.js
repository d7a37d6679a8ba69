import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import { SPACING } from '../../../constants/layout';
import { selectUnconvertedLines } from '../../../domain/quoteConversion';
import { selectHasOtherQuotes } from '../../../domain/quoteNumbers';
import { useStableSelector } from '../../../hooks/useRecords';
import QuoteVersions from './QuoteVersions';

function listDraftLinks({ quote, lines, usesPriceBook }, actions, { canCopy, onReorder }) {
  return [
    usesPriceBook && {
      title: 'Add from price book',
      icon: 'pricetags-outline',
      onPress: actions.openPriceBook,
    },
    canCopy && {
      title: 'Copy an earlier quote',
      icon: 'copy-outline',
      onPress: () => actions.openSheet({ name: 'copy' }),
    },
    { title: 'Validity, tax and terms', icon: 'options-outline', onPress: actions.openDetails },
    lines.length > 1 && { title: 'Reorder lines', icon: 'swap-vertical', onPress: onReorder },
    quote && {
      title: 'Delete draft',
      icon: 'trash-outline',
      color: 'danger',
      onPress: actions.deleteDraft,
    },
  ];
}

// Each status lists what its footer and its notice do not already offer.
function listSentLinks({ quote, status, details, currentDate }, actions, hasUnconvertedLines) {
  const isUnanswered = quote.status === 'sent';
  return [
    hasUnconvertedLines && {
      title: 'Create tasks and materials',
      icon: 'list-outline',
      onPress: () => actions.openSheet({ name: 'convert' }),
    },
    isUnanswered && {
      title: 'View PDF',
      icon: 'document-text-outline',
      onPress: actions.openPreview,
    },
    isUnanswered && { title: 'Revise this quote', icon: 'create-outline', onPress: actions.revise },
    status === 'sent' &&
      details.issueDate !== currentDate && {
        title: 'Return to draft',
        subtitle: 'Only if your client never got it',
        icon: 'arrow-undo-outline',
        onPress: actions.returnToDraft,
      },
    !isUnanswered && {
      title: `Not ${status} after all`,
      icon: 'arrow-undo-outline',
      onPress: actions.clearAnswer,
    },
  ];
}

/** The secondary actions and the list of versions, under the lines. */
export default function QuoteLinks({ view, actions, onReorder }) {
  const { quote, quotes, lines, status, canManage } = view;
  const canCopy = useStableSelector(
    (state) => lines.length === 0 && selectHasOtherQuotes(state, quote?.id),
  );
  const hasUnconvertedLines = useStableSelector(
    (state) => status === 'accepted' && selectUnconvertedLines(state, quote).length > 0,
  );
  const links =
    status === 'draft'
      ? listDraftLinks(view, actions, { canCopy, onReorder })
      : listSentLinks(view, actions, hasUnconvertedLines);
  return (
    <View>
      {canManage && (
        <Card style={styles.links}>
          {links.filter(Boolean).map(({ title, subtitle, icon, color, onPress }) => (
            <ListRow
              key={title}
              aria-label={title}
              title={title}
              subtitle={subtitle}
              titleColor={color}
              leading={<Icon name={icon} size={22} color={color ?? 'secondary'} />}
              onPress={onPress}
            />
          ))}
        </Card>
      )}
      {quotes.length > 1 && <QuoteVersions view={view} onSelect={actions.showVersion} />}
    </View>
  );
}

const styles = StyleSheet.create({ links: { marginTop: SPACING.lg } });
