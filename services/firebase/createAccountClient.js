// UNIMPLEMENTED
export function createAccountClient() {
  return {};
}
