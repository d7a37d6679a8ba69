// UNIMPLEMENTED
export default function CompletionSegment() {
  return null;
}
