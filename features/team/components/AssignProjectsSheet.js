import PickerSheet from '../../../components/sheets/PickerSheet';
import Text from '../../../components/Text';
import { isProjectActive } from '../../../domain/stages';
import { useCommand } from '../../../hooks/useCommand';
import { useRecords, useSelector } from '../../../hooks/useRecords';
import { sortItems } from '../../../utils/collections';
import { normalizeText } from '../../../utils/text';
import { selectContactProjects } from '../../directory/services/contactSelectors';
import { toggleAssignee } from '../../overview/services/overviewCommands';

export default function AssignProjectsSheet({ contact, onClose }) {
  const toggle = useCommand(toggleAssignee);
  const projects = useRecords('projects').filter(isProjectActive);
  const assignedIds = useSelector((state) =>
    selectContactProjects(state, contact).map((project) => project.id),
  );
  const options = sortItems(projects, (project) => normalizeText(project.title)).map((project) => ({
    id: project.id,
    label: project.title,
    subtitle: project.address,
    project,
  }));
  return (
    <PickerSheet
      title="Assign projects"
      allowsMultiple
      options={options}
      selectedIds={assignedIds}
      onSelect={({ project }) => toggle(project, contact.id)}
      onClose={onClose}
    >
      <Text color="secondary">
        {options.length > 0
          ? `${contact.name} sees only the ones you tick. Each tap saves.`
          : 'You have no active projects. Add one with + on the map.'}
      </Text>
    </PickerSheet>
  );
}
