// UNIMPLEMENTED
export function seedCompletion() {}
