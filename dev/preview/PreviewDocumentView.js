// UNIMPLEMENTED
export default function PreviewDocumentView() {
  return null;
}
