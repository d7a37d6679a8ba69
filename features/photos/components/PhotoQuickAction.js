// UNIMPLEMENTED
export default function PhotoQuickAction() {
  return null;
}
