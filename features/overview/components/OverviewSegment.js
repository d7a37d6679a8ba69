import ClosedProjectNotice from '../../../components/ClosedProjectNotice';
import ScrollContent from '../../../components/ScrollContent';
import PhotoSection from '../../photos/components/PhotoSection';
import TimerPanel from '../../time/components/TimerPanel';
import ListLinks from './ListLinks';
import NotesSection from './NotesSection';
import ParticipantSection from './ParticipantSection';

export default function OverviewSegment({ project }) {
  return (
    <ScrollContent gap="xs">
      <ClosedProjectNotice project={project} />
      <TimerPanel project={project} />
      <PhotoSection project={project} />
      <ParticipantSection project={project} />
      <ListLinks projectId={project.id} />
      <NotesSection project={project} />
    </ScrollContent>
  );
}
