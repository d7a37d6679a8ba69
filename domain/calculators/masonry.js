import { roundUp } from './rounding';
import { INCH } from './units';

/** Bricks per m², from the face size including one mortar joint. */
const getLayingRate = (length, height) => 1 / (length * height);

const BRICK_OPTIONS = [
  { id: 'standard', label: 'Standard brick', subtitle: '215 × 65 mm, 60 per m²', value: 60 },
  {
    id: 'usModular',
    label: 'US modular brick',
    subtitle: '7⅝ × 2¼ in, three courses to 8 in',
    value: getLayingRate(8 * INCH, (8 / 3) * INCH),
  },
  {
    id: 'usQueen',
    label: 'US queen brick',
    subtitle: '7⅝ × 2¾ in, ⅜ in joints',
    value: getLayingRate(8 * INCH, 3.125 * INCH),
  },
  {
    id: 'australian',
    label: 'Australian brick',
    subtitle: '230 × 76 mm, 10 mm joints',
    value: getLayingRate(0.24, 0.086),
  },
  {
    id: 'germanNormal',
    label: 'German NF brick',
    subtitle: '240 × 71 mm, twelve courses to 1 m',
    value: getLayingRate(0.25, 1 / 12),
  },
  { id: 'other', label: 'Another brick', subtitle: 'Enter your supplier’s figure' },
];

const WASTE_INPUT = { name: 'waste', label: 'Waste', measure: 'percentage', allowsZero: true };

const validateWaste = ({ waste }) => waste > 1 && { waste: 'Enter 0 to 100.' };

export const bricks = {
  id: 'bricks',
  title: 'Bricks needed',
  summary: 'By wall area and brick size, with waste',
  icon: 'grid-outline',
  note: 'For one skin in stretcher bond. Take doors and windows off the area, and double it for a one-brick wall.',
  inputs: [
    { name: 'area', label: 'Wall area', measure: 'area' },
    { ...WASTE_INPUT, defaultEntry: 10 },
    {
      name: 'presetRate',
      label: 'Brick size',
      options: BRICK_OPTIONS,
      defaultEntry: 'standard',
      isOptional: true,
      isFullWidth: true,
    },
    {
      name: 'rate',
      label: 'Number of bricks',
      measure: 'countPerArea',
      isFullWidth: true,
      isShown: (entries) => entries.presetRate === 'other',
    },
  ],
  validate: validateWaste,
  calculate: ({ area, waste, presetRate, rate = presetRate }) => ({
    rate,
    brickCount: roundUp(area * rate * (1 + waste)),
  }),
  describe: ({ area, waste, rate, brickCount }, { formatInput, formatResult }) => ({
    figures: [
      {
        label: 'You need',
        text: `${formatResult('count', brickCount)} ${brickCount === 1 ? 'brick' : 'bricks'}`,
      },
    ],
    working: `${formatInput('area', area)} × ${formatInput('countPerArea', rate)} + ${formatInput('percentage', waste)} waste`,
    material: { description: 'Bricks', qty: brickCount, unit: 'each' },
  }),
};

export const concreteVolume = {
  id: 'concreteVolume',
  title: 'Concrete volume',
  summary: 'Slabs, footings and pads',
  icon: 'cube-outline',
  note: 'Uneven ground and spillage take more than the drawing shows.',
  inputs: [
    { name: 'length', label: 'Length', measure: 'length' },
    { name: 'width', label: 'Width', measure: 'length' },
    { name: 'depth', label: 'Depth', measure: 'shortLength' },
    { ...WASTE_INPUT, defaultEntry: 5 },
  ],
  validate: validateWaste,
  calculate: ({ length, width, depth, waste }) => ({
    volume: length * width * depth * (1 + waste),
  }),
  describe: (
    { length, width, depth, waste, volume },
    { formatInput, formatResult, toQuantity },
  ) => ({
    figures: [{ label: 'You need', text: formatResult('bulkVolume', volume) }],
    working: `${formatInput('length', length)} × ${formatInput('length', width)} × ${formatInput('shortLength', depth)} + ${formatInput('percentage', waste)} waste`,
    material: { description: 'Concrete', ...toQuantity('bulkVolume', volume) },
  }),
};
