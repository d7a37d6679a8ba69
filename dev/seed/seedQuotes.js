// UNIMPLEMENTED
export function seedQuotes() {}
