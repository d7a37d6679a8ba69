// UNIMPLEMENTED
export default function OverviewSegment() {
  return null;
}
