// UNIMPLEMENTED
export default function MapScreen() {
  return null;
}
