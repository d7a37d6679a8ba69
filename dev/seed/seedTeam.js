// UNIMPLEMENTED
export function seedTeam() {}
