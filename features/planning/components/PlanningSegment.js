// UNIMPLEMENTED
export default function PlanningSegment() {
  return null;
}
