// UNIMPLEMENTED
export function seedCommunity() {}
