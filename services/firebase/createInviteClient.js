// UNIMPLEMENTED
export function createInviteClient() {
  return {};
}
