// UNIMPLEMENTED
export default function TestDocumentView() {
  return null;
}
