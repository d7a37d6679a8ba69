import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import { SPACING } from '../../../constants/layout';
import { useSelector } from '../../../hooks/useRecords';
import { selectListCaptions } from '../services/overviewSummary';

const LINKS = [
  { routeName: 'Checklists', title: 'Checklists', icon: 'checkbox-outline', tone: 'green' },
  { routeName: 'Materials', title: 'Materials', icon: 'cart-outline', tone: 'purple' },
  { routeName: 'Files', title: 'Files', icon: 'folder-outline', tone: 'blue' },
  { routeName: 'TimeLog', title: 'Time log', icon: 'time-outline', tone: 'orange' },
];

export default function ListLinks({ projectId }) {
  const navigation = useNavigation();
  const captions = useSelector((state) => selectListCaptions(state, projectId));
  return (
    <Card style={styles.card}>
      {LINKS.map(({ routeName, title, icon, tone }) => (
        <LinkRow
          key={routeName}
          title={title}
          subtitle={captions[routeName]}
          icon={icon}
          tone={tone}
          onPress={() => navigation.navigate(routeName, { projectId })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.sm } });
