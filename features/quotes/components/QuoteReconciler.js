// UNIMPLEMENTED
export default function QuoteReconciler() {
  return null;
}
