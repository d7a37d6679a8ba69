import { useNavigation } from '@react-navigation/native';
import QuickAction from '../../../components/QuickAction';
import Row from '../../../components/Row';
import DetailsSheet from '../../../components/sheets/DetailsSheet';
import { getEventDates } from '../../../domain/events';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberName, useRecord } from '../../../hooks/useRecords';
import { useWorkspace } from '../../../hooks/useSession';
import { joinCaption } from '../../../utils/text';
import { ENTRY_KINDS } from '../services/calendarEntries';
import { describeEventTime } from '../services/describeEntry';

/** Shows `event`. Only its author can edit or delete it. */
export default function EventSheet({ event, onClose }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const deleteWithUndo = useDeleteWithUndo();
  const { id: eventId, projectId, title } = event;
  const project = useRecord('projects', projectId);
  const authorName = useMemberName(event.ownerId);
  const isAuthor = event.ownerId === useWorkspace().uid;
  const { firstDate, lastDate } = getEventDates(event);
  const dayText = firstDate === lastDate && formatters.formatDate(firstDate, 'weekdayLong');
  const details = [
    { label: 'When', value: joinCaption(dayText, describeEventTime(event, formatters)) },
    { label: 'Project', value: project && joinCaption(project.title, project.address) },
    { label: 'Notes', value: event.notes },
    { label: 'Added by', value: !isAuthor && authorName },
  ];
  const actions = [
    project && {
      label: 'Open project',
      icon: 'folder-open-outline',
      run: () => navigation.navigate('Project', { projectId }),
    },
    isAuthor && {
      label: 'Edit',
      icon: 'create-outline',
      run: () => navigation.navigate('EventForm', { eventId, projectId }),
    },
    isAuthor && {
      label: 'Delete',
      icon: 'trash-outline',
      run: () => deleteWithUndo('events', event, title),
    },
  ];

  function runAction({ run }) {
    onClose();
    run();
  }

  return (
    <DetailsSheet title={title} {...ENTRY_KINDS.event} details={details} onClose={onClose}>
      <Row>
        {actions.filter(Boolean).map((action) => (
          <QuickAction
            key={action.label}
            label={action.label}
            icon={action.icon}
            onPress={() => runAction(action)}
          />
        ))}
      </Row>
    </DetailsSheet>
  );
}
