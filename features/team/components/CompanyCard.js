import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import ListRow from '../../../components/ListRow';
import MediaImage from '../../../components/MediaImage';
import { RADII } from '../../../constants/layout';
import { getTradeLabel } from '../../../domain/trades';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCompany, useRecords } from '../../../hooks/useRecords';
import { formatCount, joinCaption } from '../../../utils/text';
import PlanBadge from '../../plans/components/PlanBadge';
import TimesheetsRow from '../../timesheets/components/TimesheetsRow';

const LOGO_SIZE = 48;

const describeTrades = (trades) =>
  trades.length === 1 ? getTradeLabel(trades[0]) : formatCount(trades.length, 'trade');

function CompanyLogo({ company }) {
  if (!company.logoKey) return <Avatar name={company.name} size={LOGO_SIZE} tone="blue" />;
  return <MediaImage storageKey={company.logoKey} contentFit="contain" style={styles.logo} />;
}

export default function CompanyCard() {
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const company = useCompany();
  const itemCount = useRecords('priceBookItems').length;
  if (!company) return null;
  return (
    <Card>
      <ListRow
        title={company.name}
        subtitle={joinCaption(
          describeTrades(company.trades),
          company.currency,
          `Tax ${formatNumber(company.taxRatePct)}%`,
        )}
        leading={<CompanyLogo company={company} />}
        trailing={<PlanBadge company={company} />}
        hasChevron
        onPress={() => navigation.navigate('CompanyDetails')}
      />
      <LinkRow
        icon="pricetags-outline"
        title="Price book"
        subtitle={itemCount > 0 ? formatCount(itemCount, 'item') : 'Your usual rates and materials'}
        onPress={() => navigation.navigate('PriceBook')}
      />
      <TimesheetsRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: RADII.tile },
});
