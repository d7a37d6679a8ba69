// UNIMPLEMENTED
export default function TimerQuickAction() {
  return null;
}
