// UNIMPLEMENTED
export default function RunningTimerBar() {
  return null;
}
