// Formulas work in base units: metres, square metres, cubic metres, watts, radians and ratios.

export const INCH = 0.0254;
export const INCHES_PER_FOOT = 12;
const FOOT = INCH * INCHES_PER_FOOT;
const LITRE = 0.001;
const US_GALLON = 231 * INCH ** 3;

function defineUnit(symbol, size, options) {
  return {
    symbol,
    toBase: (value) => value * size,
    fromBase: (value) => value / size,
    ...options,
  };
}

const shareUnit = (unit) => ({ metric: unit, imperial: unit });

const millimetres = defineUnit('mm', 0.001);
const feet = defineUnit('ft', FOOT, { inchCount: INCHES_PER_FOOT });
const degrees = defineUnit('°', Math.PI / 180);
const boardFeet = defineUnit('bd ft', FOOT * FOOT * INCH);

/** The unit of each measure in each system. `inchCount` marks a unit typed in feet and inches. */
export const MEASURES = {
  length: { metric: defineUnit('m', 1), imperial: feet },
  shortLength: { metric: millimetres, imperial: defineUnit('in', INCH, { inchCount: 1 }) },
  cutLength: { metric: millimetres, imperial: feet },
  area: { metric: defineUnit('m²', 1), imperial: defineUnit('ft²', FOOT ** 2) },
  countPerArea: { metric: defineUnit('per m²', 1), imperial: defineUnit('per ft²', FOOT ** -2) },
  coverage: {
    metric: defineUnit('m²/L', 1 / LITRE),
    imperial: defineUnit('ft²/gal', FOOT ** 2 / US_GALLON),
  },
  liquidVolume: { metric: defineUnit('L', LITRE), imperial: defineUnit('US gal', US_GALLON) },
  bulkVolume: { metric: defineUnit('m³', 1), imperial: defineUnit('yd³', (3 * FOOT) ** 3) },
  timberVolume: { metric: defineUnit('m³', 1), imperial: boardFeet },
  otherTimberVolume: { metric: boardFeet, imperial: defineUnit('ft³', FOOT ** 3) },
  roofPitch: {
    metric: degrees,
    imperial: {
      symbol: 'in 12',
      toBase: (rise) => Math.atan(rise / INCHES_PER_FOOT),
      fromBase: (angle) => Math.tan(angle) * INCHES_PER_FOOT,
    },
  },
  gradient: {
    metric: {
      symbol: '',
      prefix: '1 in',
      toBase: (run) => 1 / run,
      fromBase: (ratio) => 1 / ratio,
    },
    imperial: defineUnit('in/ft', 1 / INCHES_PER_FOOT, { inchCount: 1 }),
  },
  angle: shareUnit(degrees),
  count: shareUnit(defineUnit('', 1)),
  percentage: shareUnit(defineUnit('%', 0.01)),
  voltage: shareUnit(defineUnit('V', 1)),
  current: shareUnit(defineUnit('A', 1)),
  resistance: shareUnit(defineUnit('Ω', 1)),
  power: shareUnit(defineUnit('W', 1)),
  load: shareUnit(defineUnit('kW', 1000)),
  // Resistivity is quoted in Ω·mm²/m, so this measure's base unit is mm².
  crossSection: shareUnit(defineUnit('mm²', 1)),
};
