// UNIMPLEMENTED
export const unavailableBilling = {};
