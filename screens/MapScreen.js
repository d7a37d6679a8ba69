import JobMap from '../features/map/components/JobMap';

export default function MapScreen() {
  return <JobMap />;
}
