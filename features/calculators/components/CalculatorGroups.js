import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import { SPACING } from '../../../constants/layout';
import { listCalculatorGroups } from '../../../domain/calculators';
import { useCompany } from '../../../hooks/useRecords';

export default function CalculatorGroups() {
  const navigation = useNavigation();
  const ownTradeIds = useCompany()?.trades ?? [];
  return (
    <ScrollContent gap="sm" contentStyle={styles.content}>
      {listCalculatorGroups(ownTradeIds).map(({ trade, calculators }) => (
        <Section
          key={trade.id}
          title={trade.label}
          detail={ownTradeIds.includes(trade.id) && 'Your trade'}
        >
          <Card>
            {calculators.map(({ id, title, summary, icon }) => (
              <ListRow
                key={id}
                title={title}
                subtitle={summary}
                leading={<IconTile icon={icon} tone={trade.tone} />}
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
