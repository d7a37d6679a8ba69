// UNIMPLEMENTED
export function seedPlanning() {}
