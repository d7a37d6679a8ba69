import { StyleSheet, View } from 'react-native';
import Row from '../../../components/Row';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { SPACING, TOUCH_TARGET } from '../../../constants/layout';
import { useFormatters } from '../../../hooks/useFormatters';
import QuoteNotice from './QuoteNotice';
import QuoteStatusBadge from './QuoteStatusBadge';

export default function QuoteHeading({ view, actions }) {
  const { quote, status, details, isEditable } = view;
  const { formatDate } = useFormatters();
  const validity = <Text variant="caption">Valid until {formatDate(details.validUntil)}</Text>;
  return (
    <View>
      <Row wraps justify="space-between" style={styles.row}>
        <Row wraps style={styles.identity}>
          <Text variant="heading" role="heading">
            {quote?.number ?? 'New quote'}
          </Text>
          <QuoteStatusBadge status={status} />
          {quote && <SyncBadge collection="quotes" id={quote.id} />}
        </Row>
        {isEditable ? (
          <Touchable style={styles.validity} onPress={actions.openDetails}>
            {validity}
          </Touchable>
        ) : (
          validity
        )}
      </Row>
      {quote && <QuoteNotice view={view} actions={actions} style={styles.notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  identity: { minHeight: TOUCH_TARGET, flexShrink: 1, alignContent: 'center' },
  validity: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  notice: { marginVertical: SPACING.xs },
});
