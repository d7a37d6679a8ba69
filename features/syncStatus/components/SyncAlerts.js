// UNIMPLEMENTED
export default function SyncAlerts() {
  return null;
}
