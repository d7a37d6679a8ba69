// UNIMPLEMENTED
export function seedCalendar() {}
