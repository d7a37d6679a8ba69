// UNIMPLEMENTED
export function createCommunityClient() {
  return {};
}
