// UNIMPLEMENTED
export default function MapView() {
  return null;
}
