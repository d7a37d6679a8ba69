// UNIMPLEMENTED
export const location = {};
