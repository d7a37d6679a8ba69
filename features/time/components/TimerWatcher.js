// UNIMPLEMENTED
export default function TimerWatcher() {
  return null;
}
