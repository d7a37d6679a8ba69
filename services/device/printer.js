// UNIMPLEMENTED
export const printer = {};
