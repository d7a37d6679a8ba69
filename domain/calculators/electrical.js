// Ω·mm²/m. Published tables assume a conductor warmed by its load.
const COPPER_RESISTIVITY = { cold: 0.0175, operating: 0.0225 };

/** The cross-section in mm² of an American Wire Gauge number, where 1/0 is 0 and 4/0 is -3. */
function getGaugeCrossSection(gauge) {
  const diameter = 0.127 * 92 ** ((36 - gauge) / 39);
  return Math.PI * (diameter / 2) ** 2;
}

const GAUGE_OPTIONS = [18, 16, 14, 12, 10, 8, 6, 4, 3, 2, 1, 0, -1, -2, -3].map((gauge) => {
  const id = gauge > 0 ? String(gauge) : `${1 - gauge}/0`;
  return { id, label: `${id} AWG`, value: getGaugeCrossSection(gauge) };
});

const OHMS_LAW_LABELS = {
  voltage: 'Voltage',
  current: 'Current',
  resistance: 'Resistance',
  power: 'Power',
};
const OHMS_LAW_NAMES = Object.keys(OHMS_LAW_LABELS);

// Keyed by the two known quantities.
const OHMS_LAW_FORMULAS = {
  'voltage,current': 'R = V ÷ I and P = V × I',
  'voltage,resistance': 'I = V ÷ R and P = V² ÷ R',
  'voltage,power': 'I = P ÷ V and R = V² ÷ P',
  'current,resistance': 'V = I × R and P = I² × R',
  'current,power': 'V = P ÷ I and R = P ÷ I²',
  'resistance,power': 'V = √(P × R) and I = √(P ÷ R)',
};

const listKnownNames = (values) => OHMS_LAW_NAMES.filter((name) => name in values);

function solveCurrent({ voltage, current, resistance, power }) {
  if (current) return current;
  if (!voltage) return Math.sqrt(power / resistance);
  return resistance ? voltage / resistance : power / voltage;
}

export const ohmsLaw = {
  id: 'ohmsLaw',
  title: 'Ohm’s law and power',
  summary: 'Any two of volts, amps, ohms and watts',
  icon: 'flash-outline',
  note: 'For DC and resistive loads such as heaters.',
  inputs: OHMS_LAW_NAMES.map((name) => ({
    name,
    label: OHMS_LAW_LABELS[name],
    measure: name,
    isOptional: true,
  })),
  getPrompt: (values) => listKnownNames(values).length < 2 && 'Enter any two values.',
  validate(values) {
    const names = listKnownNames(values);
    if (names.length === 2) return undefined;
    return Object.fromEntries(names.map((name) => [name, 'Fill in only two.']));
  },
  calculate(values) {
    const current = solveCurrent(values);
    const voltage =
      values.voltage ?? (values.resistance ? current * values.resistance : values.power / current);
    return {
      voltage,
      current,
      resistance: voltage / current,
      power: voltage * current,
      knownNames: listKnownNames(values),
    };
  },
  describe: ({ knownNames, ...quantities }, { formatResult }) => ({
    figures: OHMS_LAW_NAMES.filter((name) => !knownNames.includes(name)).map((name) => ({
      label: OHMS_LAW_LABELS[name],
      text: formatResult(name, quantities[name]),
    })),
    working: OHMS_LAW_FORMULAS[knownNames.join()],
  }),
};

export const voltageDrop = {
  id: 'voltageDrop',
  title: 'Voltage drop',
  summary: 'Copper cable, single phase or DC',
  icon: 'trending-down-outline',
  note: 'Length is one way. ρ is 0.0175 Ω·mm²/m at 20 °C, and 0.0225 once the load has warmed the cable, as in published tables. This doesn’t check current-carrying capacity.',
  inputs: [
    {
      name: 'crossSection',
      label: 'Cable size',
      measure: 'crossSection',
      defaultEntry: 2.5,
      isShown: (entries, units) => units === 'metric',
    },
    {
      name: 'gaugeCrossSection',
      label: 'Wire size',
      options: GAUGE_OPTIONS,
      defaultEntry: '12',
      isShown: (entries, units) => units === 'imperial',
    },
    { name: 'current', label: 'Current', measure: 'current' },
    { name: 'length', label: 'Length', measure: 'length' },
    {
      name: 'supply',
      label: 'Supply',
      measure: 'voltage',
      defaultEntry: { metric: 230, imperial: 120 },
    },
  ],
  calculate({ gaugeCrossSection, crossSection = gaugeCrossSection, current, length, supply }) {
    const getDrop = (resistivity) => (2 * length * current * resistivity) / crossSection;
    const operatingDrop = getDrop(COPPER_RESISTIVITY.operating);
    return {
      crossSection,
      coldDrop: getDrop(COPPER_RESISTIVITY.cold),
      operatingDrop,
      supplyRatio: operatingDrop / supply,
    };
  },
  describe: (values, { formatInput, formatResult }) => ({
    figures: [
      { label: 'Cable at 20 °C', text: formatResult('voltage', values.coldDrop) },
      { label: 'Cable warm', text: formatResult('voltage', values.operatingDrop) },
    ],
    detail: `${formatResult('percentage', values.supplyRatio)} of ${formatInput('voltage', values.supply)} when warm`,
    working: `2 × ${formatInput('length', values.length)} × ${formatInput('current', values.current)} × ρ ÷ ${formatResult('crossSection', values.crossSection)}`,
  }),
};

export const threePhaseCurrent = {
  id: 'threePhaseCurrent',
  title: 'Three-phase current',
  summary: 'Amps per line for a balanced load',
  icon: 'pulse-outline',
  note: 'Line voltage is between two phases. Use the power drawn. A motor’s plate gives shaft power, so divide that by its efficiency.',
  inputs: [
    { name: 'load', label: 'Load', measure: 'load', isFullWidth: true },
    {
      name: 'lineVoltage',
      label: 'Line voltage',
      measure: 'voltage',
      defaultEntry: { metric: 400, imperial: 480 },
    },
    { name: 'powerFactor', label: 'Power factor', measure: 'count', defaultEntry: 0.85 },
  ],
  validate: ({ powerFactor }) => powerFactor > 1 && { powerFactor: 'Enter 1 or less.' },
  calculate: ({ load, lineVoltage, powerFactor }) => ({
    current: load / (Math.sqrt(3) * lineVoltage * powerFactor),
  }),
  describe: ({ load, lineVoltage, powerFactor, current }, { formatInput, formatResult }) => ({
    figures: [{ label: 'Each line carries', text: formatResult('current', current) }],
    working: `${formatInput('load', load)} ÷ (√3 × ${formatInput('voltage', lineVoltage)} × ${formatInput('count', powerFactor)})`,
  }),
};
