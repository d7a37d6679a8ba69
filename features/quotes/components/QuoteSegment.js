// UNIMPLEMENTED
export default function QuoteSegment() {
  return null;
}
