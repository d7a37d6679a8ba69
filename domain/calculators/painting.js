import { formatCount } from '../../utils/text';
import { removeFloatError, roundDown, roundUp } from './rounding';

// Metres added to each drop of wallpaper, for trimming top and bottom.
const TRIM_ALLOWANCE = 0.1;

const COAT_INPUTS = [
  { name: 'coatCount', label: 'Coats', measure: 'count', isInteger: true, defaultEntry: 2 },
  {
    name: 'coverage',
    label: 'Coverage',
    measure: 'coverage',
    defaultEntry: { metric: 10, imperial: 407 },
  },
];

export const paint = {
  id: 'paint',
  title: 'Paint needed',
  summary: 'By area, coats and coverage',
  icon: 'color-fill-outline',
  note: 'Coverage is printed on the tin. Bare plaster takes more.',
  inputs: [{ name: 'area', label: 'Area', measure: 'area', isFullWidth: true }, ...COAT_INPUTS],
  calculate: ({ area, coatCount, coverage }) => ({ volume: (area * coatCount) / coverage }),
  describe: ({ area, coatCount, coverage, volume }, { formatInput, formatResult, toQuantity }) => ({
    figures: [{ label: 'You need', text: formatResult('liquidVolume', volume) }],
    working: `${formatInput('area', area)} × ${formatCount(coatCount, 'coat')} ÷ ${formatInput('coverage', coverage)}`,
    material: { description: 'Paint', ...toQuantity('liquidVolume', volume) },
  }),
};

const getWallArea = ({ length, width, height }) => removeFloatError(2 * (length + width) * height);

export const roomPaint = {
  id: 'roomPaint',
  title: 'Paint for a room',
  summary: 'From its sizes, less doors and windows',
  icon: 'brush-outline',
  note: `Openings is the total area of doors and windows. ${paint.note}`,
  inputs: [
    { name: 'length', label: 'Room length', measure: 'length' },
    { name: 'width', label: 'Room width', measure: 'length' },
    { name: 'height', label: 'Wall height', measure: 'length' },
    { name: 'openingArea', label: 'Openings', measure: 'area', allowsZero: true },
    ...COAT_INPUTS,
    {
      name: 'includesCeiling',
      label: 'Surfaces',
      options: [
        { id: 'walls', label: 'Walls only', value: false },
        { id: 'wallsAndCeiling', label: 'Walls and ceiling', value: true },
      ],
      defaultEntry: 'walls',
      isFullWidth: true,
    },
  ],
  validate: (values) =>
    removeFloatError(values.openingArea) >= getWallArea(values) && {
      openingArea: 'Enter less than the area of the walls.',
    },
  calculate(values) {
    const ceilingArea = values.includesCeiling ? values.length * values.width : 0;
    const grossArea = getWallArea(values) + ceilingArea;
    const area = grossArea - values.openingArea;
    return { grossArea, area, ...paint.calculate({ ...values, area }) };
  },
  describe: (values, formatter) => ({
    ...paint.describe(values, formatter),
    detail:
      values.openingArea > 0 &&
      `${formatter.formatResult('area', values.grossArea)} less ${formatter.formatInput('area', values.openingArea)} of openings`,
  }),
};

function countDropsPerRoll({ height, repeat, rollLength }) {
  const cutLength = height + TRIM_ALLOWANCE;
  // Every drop starts at the same point of the pattern.
  const dropLength = repeat > 0 ? roundUp(cutLength / repeat) * repeat : cutLength;
  return roundDown(rollLength / dropLength);
}

export const wallpaper = {
  id: 'wallpaper',
  title: 'Wallpaper rolls',
  summary: 'Whole drops, with the pattern repeat',
  icon: 'reader-outline',
  note: 'For a straight match, with 100 mm (4 in) of trim on each drop. Buy every roll from one batch.',
  inputs: [
    { name: 'wallLength', label: 'Length of walls', measure: 'length' },
    { name: 'height', label: 'Wall height', measure: 'length' },
    {
      name: 'rollWidth',
      label: 'Roll width',
      measure: 'shortLength',
      defaultEntry: { metric: 530, imperial: 20.5 },
    },
    {
      name: 'rollLength',
      label: 'Roll length',
      measure: 'length',
      defaultEntry: { metric: 10.05, imperial: 33 },
    },
    {
      name: 'repeat',
      label: 'Pattern repeat',
      measure: 'shortLength',
      allowsZero: true,
      isFullWidth: true,
    },
  ],
  validate: (values) =>
    countDropsPerRoll(values) === 0 && { rollLength: 'The roll is shorter than one drop.' },
  calculate(values) {
    const dropCount = roundUp(values.wallLength / values.rollWidth);
    const dropsPerRoll = countDropsPerRoll(values);
    return { dropCount, dropsPerRoll, rollCount: roundUp(dropCount / dropsPerRoll) };
  },
  describe: ({ dropCount, dropsPerRoll, rollCount }) => ({
    figures: [{ label: 'You need', text: formatCount(rollCount, 'roll') }],
    working: `${formatCount(dropCount, 'drop')} ÷ ${dropsPerRoll} from each roll`,
    material: { description: 'Wallpaper', qty: rollCount, unit: 'roll' },
  }),
};
