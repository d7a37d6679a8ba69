// UNIMPLEMENTED
export function seedOverview() {}
