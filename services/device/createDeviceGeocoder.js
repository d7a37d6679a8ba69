// UNIMPLEMENTED
export function createDeviceGeocoder() {
  return {};
}
