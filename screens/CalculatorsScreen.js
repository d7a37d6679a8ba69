// UNIMPLEMENTED
export default function CalculatorsScreen() {
  return null;
}
