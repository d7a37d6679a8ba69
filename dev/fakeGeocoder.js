// UNIMPLEMENTED
export function createFakeGeocoder() {
  return {};
}
