// UNIMPLEMENTED
export const previewPrinter = {};
