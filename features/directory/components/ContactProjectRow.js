import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/ListRow';
import StageBadge from '../../../components/StageBadge';
import { selectProjectStage } from '../../../domain/projectProgress';
import { useStableSelector } from '../../../hooks/useRecords';

export default function ContactProjectRow({ project }) {
  const navigation = useNavigation();
  const stage = useStableSelector((state) => selectProjectStage(state, project));
  return (
    <ListRow
      title={project.title}
      subtitle={project.address}
      trailing={<StageBadge stage={stage} />}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    />
  );
}
