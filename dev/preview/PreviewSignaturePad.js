// UNIMPLEMENTED
export default function PreviewSignaturePad() {
  return null;
}
