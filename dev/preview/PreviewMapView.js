// UNIMPLEMENTED
export default function PreviewMapView() {
  return null;
}
