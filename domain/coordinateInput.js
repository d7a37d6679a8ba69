const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const MINUTES_AND_SECONDS = String.raw`(?:${NUMBER}\s*['′’]\s*)?(?:${NUMBER}\s*["″”])?`;
const createAnglePattern = (hemispheres) =>
  String.raw`([-−–+])?${NUMBER}(?:\s*°\s*${MINUTES_AND_SECONDS})?\s*([${hemispheres}])?`;
const COORDINATE_PATTERN = new RegExp(
  String.raw`^\(?${createAnglePattern('NS')}[,;\s]+${createAnglePattern('EW')}\)?$`,
);

function toDegrees([sign = '+', degrees, minutes = '0', seconds = '0', hemisphere]) {
  const parseDecimal = (text) => Number(text.replace(',', '.'));
  const angle = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return sign !== '+' || hemisphere === 'S' || hemisphere === 'W' ? -angle : angle;
}

/**
 * Parses a latitude and longitude as map apps write them: `51.4672, -2.5931`, `51.4672° N, 2.5931° W`
 * or `51°28'01.9"N 2°35'35.2"W`. Returns `{ lat, lng }`, or null when `text` is invalid.
 */
export function parseCoordinateInput(text) {
  const input = text.trim().toUpperCase();
  const match = COORDINATE_PATTERN.exec(input);
  // "51,46" is one number with a decimal comma.
  if (!match || /^\D?\d+,\d+$/.test(input)) return null;
  const lat = toDegrees(match.slice(1, 6));
  const lng = toDegrees(match.slice(6));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
