import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useRecord } from '../../../hooks/useRecords';
import FloorplanEditor from './FloorplanEditor';
import FloorplanImageNotice from './FloorplanImageNotice';
import FloorplanMenu from './FloorplanMenu';

export default function FloorplanPage({ project, floorplanId }) {
  const { canManage } = useProjectAccess(project);
  const floorplan = useRecord('floorplans', floorplanId, project.id);
  if (!floorplan) {
    return (
      <Screen header={<ScreenHeader title="Floorplan" />}>
        <EmptyState
          icon="map-outline"
          tone="grey"
          title="This floorplan was deleted"
          message="Go back to see the project’s other floorplans."
        />
      </Screen>
    );
  }
  const header = (
    <ScreenHeader title={floorplan.name}>
      {canManage && <FloorplanMenu floorplan={floorplan} />}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <FloorplanImageNotice floorplan={floorplan} />
      <FloorplanEditor floorplan={floorplan} canManage={canManage} />
    </Screen>
  );
}
