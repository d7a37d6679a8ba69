import { useState } from 'react';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SegmentTabs from '../../../components/SegmentTabs';
import { useIsOwner } from '../../../hooks/useRecords';
import CompletionSegment from '../../completion/components/CompletionSegment';
import ProjectMenu from '../../lifecycle/components/ProjectMenu';
import OverviewSegment from '../../overview/components/OverviewSegment';
import PlanningSegment from '../../planning/components/PlanningSegment';
import QuoteSegment from '../../quotes/components/QuoteSegment';
import ProjectSummary from './ProjectSummary';

const SEGMENTS = [
  { id: 'quote', label: 'Quote', Component: QuoteSegment, isOwnerOnly: true },
  { id: 'overview', label: 'Overview', Component: OverviewSegment },
  { id: 'planning', label: 'Planning', Component: PlanningSegment },
  { id: 'completion', label: 'Completion', Component: CompletionSegment },
];

const OWNER_SEGMENT_BY_STAGE = { quoting: 'quote', completion: 'completion' };

export default function ProjectDashboard({ project, segmentId, onSegmentChange }) {
  const isOwner = useIsOwner();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // Fixed at opening, so a stage change does not switch the segment under the user.
  const [initialSegmentId] = useState(
    (isOwner && OWNER_SEGMENT_BY_STAGE[project.stage]) || 'overview',
  );
  const segments = SEGMENTS.filter((segment) => isOwner || !segment.isOwnerOnly);
  const findSegment = (id) => segments.find((segment) => segment.id === id);
  const { id, Component } = findSegment(segmentId) ?? findSegment(initialSegmentId) ?? segments[0];

  const header = (
    <>
      <ScreenHeader title={project.title}>
        {isOwner && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Project options"
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </ScreenHeader>
      <ProjectSummary project={project} />
      <SegmentTabs segments={segments} value={id} onChange={onSegmentChange} />
    </>
  );
  return (
    <Screen header={header}>
      <Component project={project} onSegmentChange={onSegmentChange} />
      {isOwner && (
        <ProjectMenu
          project={project}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onSegmentChange={onSegmentChange}
        />
      )}
    </Screen>
  );
}
