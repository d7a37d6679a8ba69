// UNIMPLEMENTED
export const previewLocation = {};
