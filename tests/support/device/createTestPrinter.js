// UNIMPLEMENTED
export function createTestPrinter() {
  return {};
}
