const SIGNIFICANT_DIGIT_COUNT = 12;

/** Drops binary floating-point error, so that 12 × 60 × 1.1 is 792 and not 792.0000000000001. */
export const removeFloatError = (value) => Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));

export const roundUp = (value) => Math.ceil(removeFloatError(value));

export const roundDown = (value) => Math.floor(removeFloatError(value));

/** Two decimal places, none from 1,000, and three significant digits below 1 so it is never 0. */
export function roundResult(value) {
  const cleanValue = removeFloatError(value);
  if (cleanValue < 1) return Number(cleanValue.toPrecision(3));
  if (cleanValue >= 1000) return Math.round(cleanValue);
  return Math.round(removeFloatError(cleanValue * 100)) / 100;
}
