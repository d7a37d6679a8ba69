// UNIMPLEMENTED
export function createTestLocation() {
  return {};
}
