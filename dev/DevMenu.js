// UNIMPLEMENTED
export default function DevMenu() {
  return null;
}
