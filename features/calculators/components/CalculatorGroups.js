import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import { SPACING } from '../../../constants/layout';
import { listCalculatorGroups } from '../../../domain/calculators';
import { getTradeLabel } from '../../../domain/trades';
import { useCompany } from '../../../hooks/useRecords';

const TRADE_TONES = {
  electrical: 'yellow',
  carpentry: 'orange',
  masonry: 'red',
  painting: 'purple',
  plumbing: 'blue',
};

export default function CalculatorGroups() {
  const navigation = useNavigation();
  const ownTradeIds = useCompany()?.trades ?? [];
  return (
    <ScrollContent gap="sm" contentStyle={styles.content}>
      {listCalculatorGroups(ownTradeIds).map(({ tradeId, calculators }) => (
        <Section
          key={tradeId}
          title={getTradeLabel(tradeId)}
          detail={ownTradeIds.includes(tradeId) && 'Your trade'}
        >
          <Card>
            {calculators.map(({ id, title, summary, icon }) => (
              <ListRow
                key={id}
                title={title}
                subtitle={summary}
                leading={<IconTile icon={icon} tone={TRADE_TONES[tradeId]} />}
                hasChevron
                onPress={() => navigation.navigate('Calculator', { calculatorId: id })}
              />
            ))}
          </Card>
        </Section>
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.xs } });
