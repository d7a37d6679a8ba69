/** The logo's SVG paths, in a 64 × 64 box. */
export const BRAND_MARK = {
  pinPath: 'M32 53C24 43 16 36 16 26.5a16 16 0 0 1 32 0C48 36 40 43 32 53Z',
  crosshairPath: 'M32 16.5v20M22 26.5h20M26 26.5a6 6 0 1 0 12 0a6 6 0 1 0-12 0',
  strokeWidth: 2.2,
};
