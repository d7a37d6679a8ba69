// UNIMPLEMENTED
export function createFakeBilling() {
  return {};
}
