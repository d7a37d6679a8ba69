import { StyleSheet } from 'react-native';
import CardList from '../../../components/CardList';
import ListRow from '../../../components/ListRow';
import { PAGE_MARGIN, SPACING } from '../../../constants/layout';
import { LINE_KINDS } from '../../../domain/quotes';
import { usePriceFormatters } from '../../../hooks/usePriceFormatters';
import QuoteLineRow from './QuoteLineRow';

const EMPTY_ROWS = {
  service: { title: 'No services yet', subtitle: 'Labour, testing, call-outs' },
  material: { title: 'No materials yet', subtitle: 'Parts and anything else you supply' },
};

export default function QuoteLineList({ view, isReordering, openSheet, header, footer }) {
  const { details, totals, isEditable, canManage } = view;
  const { formatAmount } = usePriceFormatters(details.currency);

  function listSectionItems({ id: kind, title }) {
    const lines = view.lines.filter((line) => line.kind === kind);
    if (lines.length === 0 && !isEditable) return [];
    const openNewLine = () => openSheet({ name: 'line', kind });
    const addAction = { label: 'Add', accessibilityLabel: `Add ${kind}`, onPress: openNewLine };
    const sectionHeader = {
      title,
      detail: lines.length > 0 && formatAmount(totals.totalsByKind[kind]),
      action: isEditable && !isReordering && addAction,
    };
    const rows = lines.map((line, index) => ({
      id: line.id ?? line.originId,
      line,
      isFirst: index === 0,
      isLast: index === lines.length - 1,
    }));
    const emptyRow = { id: `empty-${kind}`, ...EMPTY_ROWS[kind], onPress: openNewLine };
    return [{ id: kind, sectionHeader }, ...(rows.length > 0 ? rows : [emptyRow])];
  }

  function renderRow({ id, line, ...props }) {
    if (!line) return <ListRow titleColor="muted" {...props} />;
    const openLine = () => openSheet(isEditable ? { name: 'line', line } : { name: 'revise' });
    return (
      <QuoteLineRow
        {...props}
        line={line}
        currency={details.currency}
        isReordering={isReordering}
        onPress={canManage ? openLine : undefined}
      />
    );
  }

  return (
    <CardList
      items={LINE_KINDS.flatMap(listSectionItems)}
      renderRow={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: PAGE_MARGIN, paddingTop: SPACING.xs } });
